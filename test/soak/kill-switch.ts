import type { TestPhone } from '../support/phone-harness';
import type { CountFault } from './types';

/** Kills the app just before a chosen write to its database, files or keystore. */
export function createKillSwitch(phone: TestPhone, countFault: CountFault) {
  let remainingWriteCount = Infinity;

  function killApp() {
    remainingWriteCount = Infinity;
    countFault('kill');
    phone.kill();
  }

  function interceptWrites(port, methodNames: string[]) {
    for (const methodName of methodNames) {
      const write = port[methodName];
      port[methodName] = async (...parameters) => {
        if (remainingWriteCount-- > 0) return write(...parameters);
        killApp();
        throw new Error(`The app was killed before ${methodName}`);
      };
    }
    return port;
  }

  const { databaseFile, fileStore, secretStore } = phone.ports;
  const openDatabase = databaseFile.open;
  databaseFile.open = async (key) => interceptWrites(await openDatabase(key), ['execute', 'run']);
  interceptWrites(databaseFile, ['remove']);
  interceptWrites(fileStore, ['importFile', 'writeBytes', 'remove', 'removeAll']);
  interceptWrites(secretStore, ['set', 'remove']);

  return {
    killApp,
    killAfterWrites(writeCount: number) {
      remainingWriteCount = writeCount;
    },
    cancelKill() {
      remainingWriteCount = Infinity;
    },
  };
}
