import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SIGN_IN_LINK_MINUTES } from '@/domain/teams/accounts';
import type { ScannableLink } from '@/domain/teams/teams';
import { toastFailure } from '@/src/hooks/api/useAction';
import { shareText } from '@/src/lib/shareText';
import { QrCode } from './QrCode';

interface Props {
  name: string;
  link: ScannableLink;
  onClose: () => void;
}

/** A sign-in link that an admin has made for someone who forgot their password. */
export function MemberLinkSheet({ name, link, onClose }: Props): ReactElement {
  const share = (): void => void shareText(link.url, 'robot-parts-sign-in.txt').catch(toastFailure);
  return (
    <Sheet
      title={`Sign-in link for ${name}`}
      onClose={onClose}
      footer={<Button label="Share" icon={Share} onPress={share} />}
    >
      <Text tone="muted">
        Whoever opens this is signed in as {name}, so show it only to them. It works once, for{' '}
        {SIGN_IN_LINK_MINUTES} minutes, and signs their other devices out.
      </Text>
      <QrCode link={link} label="QR code of the sign-in link" />
      <Text selectable variant="small" tone="muted" className="web:break-all">
        {link.url}
      </Text>
    </Sheet>
  );
}
