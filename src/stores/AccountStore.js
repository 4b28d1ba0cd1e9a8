import {addDisposer, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {displayNameSchema} from '@scrawlback/common/input_rules.js';
import {AccountApi} from '../api/AccountApi';
import {AuthApi} from '../api/AuthApi';
import {AuthSession} from '../api/AuthSession';
import {parseInput} from '../utils/input_parsing';
import {createTaskQueue} from '../utils/task_queue';

const KEYCHAIN_KEY = 'session';

export const AccountStore = types
  .model('AccountStore', {})
  .volatile(() => ({
    // {accessToken, refreshToken, account, recoveryCode}, mirrored in the keychain.
    credentials: null,
    session: null,
    // The email address of a session that the server ended, until the next sign-in.
    expired_email: null,
    sign_in_resolver: null,
  }))
  .views(self => ({
    get is_signed_in() {
      return self.session !== null;
    },
    get uid() {
      return self.session?.uid ?? null;
    },
    get email() {
      return self.credentials?.account.email ?? '';
    },
    get display_name() {
      return self.credentials?.account.displayName ?? '';
    },
    // The server gives the code only once, so it is kept until the user confirms having saved it.
    get unsaved_recovery_code() {
      return self.credentials?.recoveryCode ?? null;
    },
  }))
  .actions(self => {
    const services = getEnv(self);
    const {keychain} = services;
    const authApi = new AuthApi(services);
    const enqueueKeychainWrite = createTaskQueue();
    let accountApi = null;

    // Writes run in order, so that a slow one cannot bring the tokens back after a sign-out.
    function saveCredentials() {
      const {credentials} = self;
      return enqueueKeychainWrite(() =>
        credentials
          ? keychain.writeSecret(KEYCHAIN_KEY, JSON.stringify(credentials))
          : keychain.deleteSecret(KEYCHAIN_KEY),
      ).catch(console.error);
    }

    async function acceptCredentials(credentials) {
      // The user can leave a slow form and sign in with another one.
      if (isAlive(self) && !self.is_signed_in) {
        self.startSession(credentials);
        getRoot(self).classrooms.handleSignIn(self.session);
        await saveCredentials();
      }
    }

    return {
      async initializeStore() {
        addDisposer(self, () => self.session?.closeSession());
        // An unreadable keychain must not keep the user from their notes.
        const storedJson = await keychain
          .readSecret(KEYCHAIN_KEY)
          .catch(console.error);
        if (storedJson) {
          self.startSession(JSON.parse(storedJson));
        }
      },

      startSession(credentials) {
        self.session = new AuthSession(services, credentials, {
          onRefresh: self.updateCredentials,
          onRefusal: () => self.endSession({isExpired: true}),
        });
        self.credentials = credentials;
        self.expired_email = null;
        accountApi = new AccountApi(self.session);
      },
      updateCredentials(changes) {
        self.credentials = self.credentials && {
          ...self.credentials,
          ...changes,
        };
        return saveCredentials();
      },
      // The user did not choose to end an expired session, so it keeps their drafts.
      async endSession({isExpired = false} = {}) {
        self.session?.closeSession();
        self.expired_email = isExpired ? self.email : null;
        self.session = null;
        self.credentials = null;
        await Promise.all([
          saveCredentials(),
          getRoot(self).classrooms.deleteLocalData({keepsDrafts: isExpired}),
        ]);
      },

      async signUp(values) {
        await acceptCredentials(await authApi.signUp(values));
      },
      async signIn(values) {
        await acceptCredentials(await authApi.signIn(values));
      },
      async resetPassword(values) {
        await acceptCredentials(await authApi.resetPassword(values));
      },
      async signOut() {
        // Signing out also works offline. The server's session then expires unused.
        authApi.revokeSession(self.credentials?.refreshToken).catch(() => {});
        await self.endSession();
      },

      async setDisplayName(text) {
        const displayName = parseInput(displayNameSchema, text);
        const account = await accountApi.updateAccount({displayName});
        getRoot(self).classrooms.feeds.expireFeeds();
        await self.updateCredentials({account});
      },
      changePassword(values) {
        return accountApi.changePassword(values);
      },
      async replaceRecoveryCode(values) {
        const {recoveryCode} = await accountApi.replaceRecoveryCode(values);
        await self.updateCredentials({recoveryCode});
      },
      confirmRecoveryCodeSaved() {
        return self.updateCredentials({recoveryCode: null});
      },
      async deleteAccount(values) {
        await accountApi.deleteAccount(values);
        await self.endSession();
      },

      // Resolves, at finishSignInRequest, to whether the user is signed in.
      beginSignInRequest() {
        self.sign_in_resolver?.(false);
        return new Promise(resolve => {
          self.sign_in_resolver = resolve;
        });
      },
      finishSignInRequest() {
        self.sign_in_resolver?.(self.is_signed_in);
        self.sign_in_resolver = null;
      },
    };
  });
