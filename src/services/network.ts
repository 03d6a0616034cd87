import type { Unsubscribe } from './subscription';

/** What the operating system reports. The server can be unreachable despite a connection. */
export interface NetworkService {
  isConnected(): Promise<boolean>;
  watchConnection(onChange: (isConnected: boolean) => void): Unsubscribe;
}
