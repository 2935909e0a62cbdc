import { useEffect, useRef, useState } from "react";
import { INBOX_URL } from "../devSettings";
import { DEMO_PIN, TEST_LOGINS } from "../testLogins";
import { readPreviewSettings, updatePreviewSettings } from "./previewSettings";
import { signInWithInboxCode } from "./signInWithInboxCode";

const INBOX_POLL_INTERVAL_MS = 1500;
const MAX_MESSAGE_COUNT = 12;

/** The phone frame, beside a panel with the test logins, the airplane switch and the inbox. */
export function PreviewPage() {
  const frameRef = useRef(null);
  const [signInError, setSignInError] = useState(null);

  function signIn(email) {
    setSignInError(null);
    signInWithInboxCode(frameRef.current.contentWindow.previewServices, email).catch(
      setSignInError
    );
  }

  return (
    <main className="preview">
      <iframe ref={frameRef} title="Fyraften" src="/" allow="camera" />
      <aside>
        <h1>Fyraften preview</h1>
        <label>
          <input
            type="checkbox"
            defaultChecked={readPreviewSettings().isAirplaneMode}
            onChange={({ target }) => updatePreviewSettings({ isAirplaneMode: target.checked })}
          />
          Airplane mode
        </label>
        <h2>Test logins</h2>
        <p>
          One click requests a code and reads it from the inbox. Every venue's PIN is{" "}
          <b>{DEMO_PIN}</b>.
        </p>
        {signInError && <p role="alert">Sign-in failed: {signInError.message}</p>}
        <div className="logins">
          {Object.values(TEST_LOGINS).map(({ email, label }) => (
            <button key={email} onClick={() => signIn(email)}>
              <b>{label}</b>
              {email}
            </button>
          ))}
        </div>
        <h2>Inbox</h2>
        <InboxMessages />
      </aside>
    </main>
  );
}

function InboxMessages() {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    const loadMessages = async () =>
      setMessages(await (await fetch(`${INBOX_URL}/messages`)).json());
    const timerId = setInterval(loadMessages, INBOX_POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);

  if (messages.length === 0) return <p>No mail yet.</p>;
  return messages.slice(0, MAX_MESSAGE_COUNT).map(({ to, subject, html }, index) => (
    <details key={messages.length - index}>
      <summary>
        <b>{subject}</b> to {to}
      </summary>
      <iframe title={subject} sandbox="" srcDoc={html} />
    </details>
  ));
}
