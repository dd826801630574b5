import type { ReactElement } from 'react';
import { List, Panel, Row } from './layout';
import { useSandboxQuery } from './SandboxContext';

export function MessagePanels(): ReactElement {
  const mailMessages = useSandboxQuery('/mail') ?? [];
  const smsMessages = useSandboxQuery('/sms') ?? [];

  return (
    <>
      <Panel title="Mail">
        <List emptyText="Sign-in codes for every address arrive here.">
          {mailMessages.map(({ to, subject, text }, index) => (
            <Row key={mailMessages.length - index} title={subject} detail={`To ${to}`}>
              <p className="message">{text}</p>
            </Row>
          ))}
        </List>
      </Panel>
      <Panel title="Text messages">
        <List emptyText="Texts to every number arrive here.">
          {smsMessages.map(({ to, text }, index) => (
            <Row key={smsMessages.length - index} title={`To ${to}`} detail={text} />
          ))}
        </List>
      </Panel>
    </>
  );
}
