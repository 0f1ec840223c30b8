import type { ServerContext } from '../../functions/src/core/context';
import type { Listing } from '../../src/domain/listing';
import { buildListingTokens } from '../../src/domain/listingSearch';
import { getHoursAgo, writeDemoDocument, writeDemoImages } from './demoContext';

type DemoListing = Pick<Listing, 'id' | 'sellerId' | 'title' | 'type'> &
  Partial<Listing> & { ageHours: number; illustrations: string[] };

const LISTINGS: DemoListing[] = [
  {
    id: 'bike',
    sellerId: 'daniel',
    title: "Kids' bike, 20 inch",
    description: 'Outgrown after two summers. New brake pads, and the helmet comes with it.',
    type: 'sell',
    priceMinor: 8500,
    status: 'reserved',
    ageHours: 30,
    illustrations: ['bicycle', 'rescue-workers-helmet', 'wheel'],
  },
  {
    id: 'camera',
    sellerId: 'daniel',
    title: 'Film camera with 50 mm lens',
    description: 'The light meter works and the seals are new. Two rolls of film included.',
    type: 'sell',
    priceMinor: 12000,
    ageHours: 1,
    illustrations: ['camera', 'film-frames'],
  },
  {
    id: 'monstera',
    sellerId: 'li',
    title: 'Monstera cutting',
    description: 'Rooted and potted. It likes a bright window and water once a week.',
    type: 'free',
    ageHours: 3,
    illustrations: ['potted-plant'],
  },
  {
    id: 'sofa',
    sellerId: 'maria',
    title: 'Two-seat sofa',
    description: '160 cm wide, with washable covers. It fits in the service elevator.',
    type: 'sell',
    priceMinor: 24000,
    ageHours: 26,
    illustrations: ['couch-and-lamp'],
  },
  {
    id: 'guitar',
    sellerId: 'priya',
    title: 'Electric guitar',
    description: 'Freshly strung, with a strap and a soft case.',
    type: 'trade',
    tradeWish: 'A keyboard with at least 61 keys',
    ageHours: 70,
    illustrations: ['guitar'],
  },
  {
    id: 'teddy',
    sellerId: 'noor',
    title: 'Giant teddy bear',
    type: 'free',
    condition: 'fair',
    ageHours: 96,
    illustrations: ['teddy-bear'],
  },
  {
    id: 'teapot',
    sellerId: 'renee',
    title: 'Café teapot',
    description: 'A gift that never left its box.',
    type: 'sell',
    priceMinor: 1999,
    condition: 'new',
    ageHours: 120,
    illustrations: ['teapot'],
  },
  {
    id: 'piano',
    sellerId: 'maximiliana',
    title: 'Concert-grade digital piano with weighted keys, three pedals and matching bench',
    description:
      'Bought for lessons that moved to the conservatory. It has always been kept under its cover, away from the window.\n\nYou will need two people and the service elevator.',
    type: 'sell',
    priceMinor: 1249950,
    ageHours: 150,
    illustrations: ['musical-keyboard'],
  },
  {
    id: 'skates',
    sellerId: 'maria',
    title: 'Roller skates',
    type: 'sell',
    priceMinor: 3000,
    status: 'sold',
    ageHours: 200,
    illustrations: ['roller-skate'],
  },
  {
    id: 'books',
    sellerId: 'maria',
    title: 'Box of paperbacks',
    type: 'free',
    condition: 'fair',
    status: 'withdrawn',
    ageHours: 340,
    illustrations: ['books'],
  },
  {
    id: 'fireworks',
    sellerId: 'sam',
    title: 'Leftover firecrackers',
    type: 'sell',
    priceMinor: 1500,
    condition: 'new',
    hidden: true,
    isRemoved: true,
    ageHours: 190,
    illustrations: ['firecracker'],
  },
];

export async function seedMarketplace(context: ServerContext): Promise<void> {
  for (const { id, ageHours, illustrations, ...fields } of LISTINGS) {
    const owner = { uploaderId: fields.sellerId, kind: 'listings', parentId: id } as const;
    await writeDemoDocument(context, `listings/${id}`, {
      description: '',
      priceMinor: null,
      currency: 'USD',
      tradeWish: null,
      condition: 'good',
      status: 'open',
      hidden: false,
      isRemoved: false,
      ...fields,
      photoUrls: await writeDemoImages(context, owner, illustrations),
      searchTokens: buildListingTokens(fields.title),
      createdAt: getHoursAgo(ageHours),
    });
  }
}
