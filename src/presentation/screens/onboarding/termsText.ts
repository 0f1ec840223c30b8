import type { IconName } from '../../components/Icon';

// A change to the meaning of either text needs a new `TERMS_VERSION`.

export interface TermsText {
  title: string;
  summary: string;
  sections: { icon: IconName; title: string; paragraphs: string[] }[];
}

export const COMMUNITY_RULES: TermsText = {
  title: 'Community rules',
  summary: "Everyone here is your neighbor. Write as if you'll meet them in the elevator.",
  sections: [
    {
      icon: 'favorite-border',
      title: 'Be kind',
      paragraphs: [
        'Harassment, threats, hate, and sexual or violent content are never tolerated.',
        'Disagree with the idea, and leave the person out of it.',
      ],
    },
    {
      icon: 'badge',
      title: 'Be yourself',
      paragraphs: [
        'Use your real name and your own unit. Tell the office when you move out.',
        'No spam, scams or rumors.',
      ],
    },
    {
      icon: 'lock-outline',
      title: "Respect people's privacy",
      paragraphs: [
        "Don't share someone's unit, number, photo or private messages without asking them.",
      ],
    },
    {
      icon: 'storefront',
      title: 'Trade safely',
      paragraphs: [
        'List only what you own and may legally sell. No weapons, drugs or recalled items.',
        'Meet in a common area. Towerhall handles no payments.',
      ],
    },
    {
      icon: 'outlined-flag',
      title: 'Speak up',
      paragraphs: [
        'Report anything that breaks these rules, and block anyone you would rather not hear from.',
        'The office reviews reports. It can remove content, and end the membership of anyone who breaks the rules.',
      ],
    },
    {
      icon: 'emergency',
      title: 'In an emergency, call',
      paragraphs: [
        "Posts and requests aren't watched around the clock, and an alert may not reach a phone while the app is closed.",
      ],
    },
  ],
};

export const PRIVACY_NOTICE: TermsText = {
  title: 'Privacy notice',
  summary:
    'Your details are used to run your building, and for nothing else. Towerhall has no ads and no tracking.',
  sections: [
    {
      icon: 'inventory-2',
      title: 'What is stored',
      paragraphs: [
        'Your name, e-mail, tower and unit, your phone if you add one, and when you agreed to this notice. The office may also add its own list of residents, to check who lives here.',
        'What you write and upload: posts, replies, listings, lost and found items, messages, maintenance requests and reports. Photos are saved without their location.',
        'What the office writes about you: its notes on your requests, and its reason if it rejects or removes you.',
        'Your settings, who you block, the issues you follow, your notifications, which announcements and messages you have read, how often you post each day, and a code that sends alerts to your phone.',
      ],
    },
    {
      icon: 'people-outline',
      title: 'What neighbors see',
      paragraphs: [
        'Your name, your tower and what you post. They see your phone only if you choose to show it, and never your unit or e-mail.',
      ],
    },
    {
      icon: 'support-agent',
      title: 'What the office sees',
      paragraphs: [
        'Your name, e-mail, phone, tower and unit, your maintenance requests, your reports, and which announcements you have opened. It keeps a record of approvals, removals and decisions on reports.',
        "Managers can't open your private conversations. They see only the messages that one of you includes in a report.",
      ],
    },
    {
      icon: 'cloud-queue',
      title: 'Where it is kept',
      paragraphs: [
        "On Google's Firebase service, in an account run for your building. The people who run that account can reach what is in it, including messages. Firebase also handles your sign-in, and logs technical details such as your IP address.",
        'Your phone keeps recent pages and your drafts until you sign out.',
      ],
    },
    {
      icon: 'delete-outline',
      title: 'Changing and deleting it',
      paragraphs: [
        'Change your name and phone in Profile, where you can also delete your account at any time. That removes your details, your settings, your listings and your lost and found items.',
        'Posts and replies stay as "Former resident", unless you choose to delete them too. Neighbors keep the messages you sent them. The office keeps reports, its records, and your maintenance requests with their tower and unit. None of these shows your name. Backups may hold a copy until they expire.',
        'For a copy of your data, or any question, contact the office.',
      ],
    },
  ],
};
