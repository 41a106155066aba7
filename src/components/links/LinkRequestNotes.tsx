import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import type { Link } from '@/hooks/useLinks';
import { QuotedNote } from './QuotedNote';

function IntroducerMark({ link: { introducer, introducerNote } }: { link: Link }): ReactNode {
  if (!introducer) return null;
  const title = `Introduced by ${introducer.name}`;
  if (introducerNote) return <Notice icon={Handshake} title={title} message={introducerNote} />;
  return (
    <Row>
      <Chip icon={Handshake} label={title} tone="accent" />
    </Row>
  );
}

/** The introducer's words and the sender's note, as children of a column. */
export function LinkRequestNotes({ link }: { link: Link }): ReactNode {
  return (
    <>
      <IntroducerMark link={link} />
      <QuotedNote note={link.note} author={link.requestedBy} />
    </>
  );
}
