import { openPhone } from '../support/browser';
import { seedComplex, seedManager, seedResident } from '../support/builders';
import { seedPost } from '../support/community';
import { waitUntil } from '../support/waitUntil';

const CHIP_BAR_BOTTOM = 160;

let complex;
let member;

beforeEach(async () => {
  complex = await seedComplex();
  member = await seedResident(complex, { displayName: 'Ana Silva' });
});

async function openFeed(user) {
  const phone = await openPhone(user);
  await phone.press('Community', 'tab');
  return phone;
}

it("takes a resident's mention to a manager, and the manager's reply back", async () => {
  const manager = await openPhone(await seedManager(complex, { displayName: 'Elena Brooks' }));
  const resident = await openFeed(member);
  await resident.waitForText('No posts yet');

  await resident.press('New post');
  await resident.getControl('Your post', 'textbox').pressSequentially('Hi @bro');
  await resident.press(/^Mention Elena Brooks/);
  await resident.page.keyboard.type('is the pool open?');
  await resident.press('Post');
  await manager.press('Notifications, 1 new');
  await manager.press(/Ana Silva mentioned you/);
  await manager.waitForText('Hi @Elena Brooks is the pool open?');
  await manager.fill('Write a reply', 'From Saturday.');
  await manager.press('Send');
  await resident.press("Open Ana Silva's post, 1 reply");
  await resident.waitForText(/^From Saturday/);

  expect([...resident.consoleErrors, ...manager.consoleErrors]).toEqual([]);
});

it("removes a post from a resident's feed when a manager hides it", async () => {
  await seedPost(member);
  const neighbor = await openFeed(await seedResident(complex));
  const manager = await openFeed(await seedManager(complex));
  await neighbor.waitForText('Test post');

  await manager.press("Options for Ana Silva's post");
  await manager.press(/^Hide/);
  await manager.press('Hide from neighbors');

  await neighbor.waitForText('No posts yet');
});

describe('a new post above a scrolled feed', () => {
  let phone;
  let readPost;
  let initialBounds;

  beforeEach(async () => {
    const neighbor = await seedResident(complex);
    for (let index = 0; index < 12; index += 1) {
      await seedPost(neighbor, { text: `Post ${index}` });
    }
    phone = await openFeed(member);
    readPost = phone.page.getByText('Post 6', { exact: true });
    await readPost.evaluate(element => element.scrollIntoView());
    initialBounds = await readPost.boundingBox();
    await seedPost(await seedResident(complex, { displayName: 'Li Wei' }));
    await phone.getControl('1 new post').waitFor();
  });

  it('does not move the post that is being read', async () => {
    expect(await readPost.boundingBox()).toEqual(initialBounds);
  });

  it('scrolls into view when the pill is pressed', async () => {
    const newestByline = phone.getControl(/^Li Wei · /);

    await phone.press('1 new post');

    await waitUntil(async () => (await newestByline.boundingBox()).y > CHIP_BAR_BOTTOM);
  });
});
