describe('a report', () => {
  let app;

  beforeEach(async () => {
    await seedMessage(conversation, buyer, { text: 'My door code is private' });
    app = await launchInThread(buyer);
    await app.press('Conversation options');
    await app.press(/^Report/);
    await app.press(/Pay me first/, 'checkbox');
    await app.press('Continue with 1 message');
  });

  async function sendReport() {
    await app.press('Spam or scam', 'radio');
    await app.press('Send report');
    await app.findByText('Report sent to the office');
  }

  it('attaches only the chosen messages', async () => {
    await sendReport();

    const [report] = await findDocuments('reports', { targetId: conversation.id });
    expect(report.evidence.messages.map(message => message.text)).toEqual(['Pay me first']);
  });

  it('returns to the thread once it is sent', async () => {
    await sendReport();

    expect(await app.findByRole('button', { name: 'Conversation options' })).toBeOnTheScreen();
  });

  it('keeps the chosen messages when its sheet is closed', async () => {
    await app.press('Close sheet');

    expect(await app.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });
});
