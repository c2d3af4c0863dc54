import './panel.css';

import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getDocs,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { createRoot } from 'react-dom/client';

import { DEV_FIREBASE_OPTIONS } from '@/dev/app/emulatorConnection';
import { DevPanel } from '@/dev/browser/panel/DevPanel';
import { DEV_SMS_COLLECTION, type DevSmsMessage } from '@/dev/collections';
import { LOOPBACK_HOST, type Ports } from '@/dev/ports';
import { decodeSnapshot } from '@/domain/data/timestamps';
import type { BackendClient } from '@/services/backend/client';
import { showToast } from '@/services/toast';

const MESSAGE_COUNT = 4;

/** Shows the test logins and the latest SMS messages beside the app. */
export function mountDevPanel(backend: BackendClient, ports: Ports): void {
  const firestore = getFirestore(initializeApp(DEV_FIREBASE_OPTIONS, 'devPanel'));
  // The emulator treats the token "owner" as admin access.
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, { mockUserToken: 'owner' });

  async function signInAs(phone: string): Promise<void> {
    const [user] = (await getDocs(query(collection(firestore, 'users'), where('phone', '==', phone)))).docs;
    if (!user) return showToast('error', `${phone} has no account`);
    // The Auth emulator accepts plain JSON as a custom token.
    await backend.signIn(JSON.stringify({ uid: user.id }));
  }

  const root = createRoot(document.body.appendChild(document.createElement('div')));
  const renderPanel = (messages: DevSmsMessage[]): void =>
    root.render(<DevPanel messages={messages} onSignIn={(phone) => void signInAs(phone)} />);

  renderPanel([]);
  onSnapshot(
    query(collection(firestore, DEV_SMS_COLLECTION), orderBy('sentAt', 'desc'), limit(MESSAGE_COUNT)),
    ({ docs }) => renderPanel(docs.map(decodeSnapshot<DevSmsMessage>)),
  );
}
