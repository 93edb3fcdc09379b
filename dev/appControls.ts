import {signInWithEmailAndPassword, type Auth} from 'firebase/auth';
import type {Language} from '../domain/core/languages';
import {useDialogStore} from '../src/components/overlays/dialogs';
import {i18n} from '../src/locales/i18n';
import {getFirstScreen, navigationRef} from '../src/navigation/navigationRef';
import {getTabNames} from '../src/navigation/tabs';
import type {ScreenName} from '../src/navigation/types';
import {useSessionStore} from '../src/store/session';
import {TEST_PASSWORD} from './company/staff';

/** Lets the screen tests and the screenshot run reach any screen without tapping their way to it. */
export interface AppControls {
  signIn(email: string): Promise<void>;
  signOut(): Promise<void>;
  /** Whether the member with `email` is signed in and `openScreen` may be called. */
  isReadyFor(email: string): boolean;
  /** Lasts for this session, and leaves the member's stored language alone. */
  setLanguage(language: Language): Promise<void>;
  /** Replaces the navigation state, so that the screen mounts afresh. Discards unsaved work. */
  openScreen(name: ScreenName, params?: object): void;
}

function openScreen(name: ScreenName, params?: object): void {
  const session = useSessionStore.getState();
  if (session.status !== 'member') {
    throw new Error(`Cannot open ${name} while the session status is ${session.status}`);
  }
  const ownTab = getTabNames(session.caller.role).find(tab => getFirstScreen(tab) === name);
  const routes = ownTab ? [{name, params}] : [{name: 'Home'}, {name, params}];
  navigationRef.resetRoot({routes: [{name: ownTab ?? 'home', state: {routes}}]});
  // An editor with unsaved work holds the reset back until its question is answered.
  useDialogStore.getState().dialog?.resolve(true);
  useDialogStore.setState({dialog: null});
}

export function createAppControls(auth: Auth): AppControls {
  return {
    async signIn(email) {
      await auth.signOut();
      await signInWithEmailAndPassword(auth, email, TEST_PASSWORD);
    },
    signOut: () => auth.signOut(),
    isReadyFor(email) {
      const session = useSessionStore.getState();
      return (
        session.status === 'member' &&
        session.caller.user.email === email &&
        navigationRef.isReady()
      );
    },
    setLanguage: async language => void (await i18n.changeLanguage(language)),
    openScreen,
  };
}
