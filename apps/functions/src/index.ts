export { createBackend, type Backend } from './backend';
export type { Credentials } from './commands/handlers';
export type { EmailSender, Message, SmsSender } from './messaging/senders';
export { DEFAULT_TUNING, type Services } from './services';
export { connect, type Connection, type Write } from './store/connection';
export { Store } from './store/store';
