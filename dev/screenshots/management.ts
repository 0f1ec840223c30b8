import { TEST_LOGINS } from '../testLogins';
import type { Scene } from './scene';

export const managementScenes: Scene[] = [
  {
    email: TEST_LOGINS.manager.email,
    run: async (phone, capture) => {
      await phone.press(/^Management/);
      await capture('applicants');
      await phone.press('Reject Tom Becker');
      await capture('reject');
      await phone.press('Close sheet');
      await phone.press('Property', 'radio');
      await capture('property');
      await phone.press('Tower B');
      await capture('tower-actions');
      await phone.press('Close sheet');
      await phone.press('Add an area');
      await capture('area-form');
    },
  },
];
