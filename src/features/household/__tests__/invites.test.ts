import { i18n } from '@/i18n';
import { resources } from '@/i18n/resources';

import { parseInviteCode } from '../utils/invites';

describe('parseInviteCode', () => {
  it.each(['K7M2QX', 'k7m2qx', ' k7m 2qx\n', 'K7M-2QX'])('reads %j', (text) => {
    expect(parseInviteCode(text)).toBe('K7M2QX');
  });

  it.each(Object.keys(resources))('reads the whole invitation in language %s', (lng) => {
    const invitation = i18n.t('household.invite.invitation', { code: 'K7M2QX', lng });

    expect(parseInviteCode(invitation)).toBe('K7M2QX');
  });
});
