import type { Mail } from "@milkshed/backend/services";
import { type ReactElement, useState } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Panel } from "@/components/Panel";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { DevButton } from "./DevButton";

/** Shows what the dev server would have sent by SMTP. */
export function Mailbox(): ReactElement {
  const [mail, setMail] = useState<Mail[] | null>(null);
  return (
    <>
      <DevButton
        label="Mailbox"
        icon="mail-outline"
        onPress={async () => setMail(await (await fetch("/dev/mail")).json())}
      />
      <Sheet
        visible={mail !== null}
        title="Dev mailbox"
        subtitle="Newest first"
        width={560}
        onClose={() => setMail(null)}
      >
        {mail?.length === 0 && (
          <EmptyState
            icon="mail-outline"
            title="No mail yet"
            body="Invite a user, or ask for a password reset."
          />
        )}
        {mail?.map(({ to, subject, text }, index) => (
          <Panel key={index}>
            <Txt variant="strong">{subject}</Txt>
            <Txt variant="small" tone="soft">
              To {to}
            </Txt>
            <Txt selectable>{text}</Txt>
          </Panel>
        ))}
      </Sheet>
    </>
  );
}
