import { buildResidentProfile } from '../../functions/src/membership/syncMember';
import { residentProfiles } from '../../src/data/collections/accounts';
import { posts } from '../../src/data/collections/community';
import { splitIntoChunks } from '../../src/domain/arrays';
import { createId } from '../../src/domain/ids';
import { createCommunityService } from '../../src/infrastructure/services/community.service';
import { seedComplex, seedResident } from '../support/builders';
import { buildPost, seedPost } from '../support/community';
import { connectAs } from '../support/rules';
import { firestore } from '../support/server';

const BATCH_SIZE = 500;

let complex;
let member;

beforeEach(async () => {
  complex = await seedComplex();
  member = await seedResident(complex);
});
afterEach(() => jest.restoreAllMocks());

/** Each service has a new client, and so an empty cache. */
function createService() {
  const client = { firestore: connectAs(member) };
  return createCommunityService({ client, complexId: complex.complexId, member, device: {} });
}

async function seedDocuments(collectionName, count, buildDocument) {
  for (const ids of splitIntoChunks(
    Array.from({ length: count }, () => createId()),
    BATCH_SIZE,
  )) {
    const batch = firestore.batch();
    ids.forEach(id => batch.set(firestore.doc(`${collectionName}/${id}`), buildDocument(id)));
    await batch.commit();
  }
}

function seedSams(count) {
  return seedDocuments('residentProfiles', count, userId =>
    buildResidentProfile(
      { ...member, userId, role: 'resident' },
      { displayName: `Sam A${userId}`, phone: null, showPhone: false },
    ),
  );
}

function loadFirstPage() {
  return new Promise((resolve, reject) => {
    const onValue = ({ rows }) => {
      subscription.unsubscribe();
      resolve(rows);
    };
    const observer = { onValue, onDisconnect: () => {}, onError: reject };
    const subscription = createService().watchPosts(null).subscribe(observer, 0);
  });
}

/** Every document that the server returns passes through its collection's converter once. */
async function countReads(collection, runQuery) {
  const parseSnapshot = jest.spyOn(collection, 'parseSnapshot').mockClear();
  await runQuery();
  return parseSnapshot.mock.calls.length;
}

async function searchNames(name) {
  return (await createService().searchResidents(name)).map(profile => profile.displayName);
}

describe('the feed', () => {
  it("has the member's hidden post, and not a neighbor's", async () => {
    const { id } = await seedPost(member, { hidden: true });
    await seedPost(await seedResident(complex), { hidden: true });

    expect(await loadFirstPage()).toMatchObject([{ id }]);
  });

  it('reads as many documents for its first page with 10,000 posts as with 100', async () => {
    await seedDocuments('posts', 100, () => buildPost(member));
    const smallReadCount = await countReads(posts, loadFirstPage);

    await seedDocuments('posts', 9_900, () => buildPost(member));

    expect([smallReadCount, await countReads(posts, loadFirstPage)]).toEqual([20, 20]);
  });
});

describe('the autocomplete', () => {
  it('matches any word of a name, ignoring case and accents', async () => {
    const names = ['Renée Dubois', 'Paul Rénald', 'Karen Moss'];
    await Promise.all(names.map(displayName => seedResident(complex, { displayName })));

    expect(await searchNames('REN')).toEqual(['Renée Dubois', 'Paul Rénald']);
  });

  it('omits an applicant', async () => {
    await seedResident(complex, { displayName: 'Renée Dubois', status: 'pending' });

    expect(await searchNames('ren')).toEqual([]);
  });

  it('finds one resident among many with the same first name', async () => {
    await Promise.all([seedSams(50), seedResident(complex, { displayName: 'Sam Ortiz' })]);

    expect(await searchNames('sam o')).toEqual(['Sam Ortiz']);
  });

  it('reads as many documents with 20,000 residents as with 200', async () => {
    const searchSams = () => searchNames('sam');
    await seedSams(200);
    const smallReadCount = await countReads(residentProfiles, searchSams);

    await seedSams(19_800);

    expect([smallReadCount, await countReads(residentProfiles, searchSams)]).toEqual([16, 16]);
  });
});
