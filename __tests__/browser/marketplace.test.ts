import { openPhone } from '../support/browser';
import { seedComplex, seedManager, seedResident } from '../support/builders';
import { seedListing } from '../support/marketplace';
import { SMALL_VIEWPORT, waitForUncoveredText } from '../support/viewport';

async function openMarketplace(member) {
  const phone = await openPhone(member);
  await phone.press('Marketplace', 'tab');
  return phone;
}

it("downloads only the thumbnail when a resident's listing reaches a neighbor's grid", async () => {
  const complex = await seedComplex();
  const neighbor = await openMarketplace(await seedResident(complex));
  const seller = await openMarketplace(await seedResident(complex));
  const requestedSizes = new Set();
  neighbor.page.on('request', request => {
    const url = new URL(request.url());
    if (url.pathname.endsWith('/getMedia')) {
      requestedSizes.add(url.searchParams.get('size'));
    }
  });

  await seller.press('List an item');
  await seller.addPhoto('bicycle');
  await seller.fill('Title', "Kids' bike");
  await seller.fill('Price', '85');
  await seller.press('Publish listing');
  await neighbor
    .getControl(/^Kids' bike · \$85/)
    .locator('img')
    .waitFor();

  expect([...requestedSizes]).toEqual(['thumbnail']);
  expect([...neighbor.consoleErrors, ...seller.consoleErrors]).toEqual([]);
});

it("removes a listing from a resident's grid when a manager hides it", async () => {
  const complex = await seedComplex();
  await seedListing(await seedResident(complex));
  const resident = await openMarketplace(await seedResident(complex));
  const manager = await openMarketplace(await seedManager(complex));
  await resident.waitForText('Test listing');

  await manager.press(/^Test listing/);
  await manager.press('Options');
  await manager.press(/^Hide/);
  await manager.press('Hide from neighbors');

  await resident.waitForText('No listings yet');
  expect([...resident.consoleErrors, ...manager.consoleErrors]).toEqual([]);
});

describe('the listing form on a small screen', () => {
  let phone;

  beforeEach(async () => {
    phone = await openMarketplace(await seedResident(await seedComplex()));
    await phone.page.setViewportSize(SMALL_VIEWPORT);
    await phone.press('List an item');
    await phone.fill('Title', 'Desk lamp');
  });

  it('scrolls to the error of an empty price', async () => {
    await phone.addPhoto('bicycle');

    await phone.press('Publish listing');

    expect(await waitForUncoveredText(phone, 'Enter a price, or choose Free.')).toBe(true);
  });

  it('scrolls back to the error of a missing photo', async () => {
    await phone.fill('Price', '5');
    await phone.fill('Description', 'Typing here scrolls the photos away.');

    await phone.press('Publish listing');

    expect(await waitForUncoveredText(phone, 'Add at least one photo.')).toBe(true);
  });
});
