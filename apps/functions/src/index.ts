export { createBackend, type Backend } from './backend';
export type { Credentials } from './core/commands/handlers';
export { fenced } from './core/formats/fence';
export { NewerFormat } from './core/formats/runner';
export type { EmailSender, Message, SmsSender } from './core/messaging/senders';
export { DEFAULT_TUNING, type Services } from './core/services';
export { connect, type Connection, type Write } from './core/store/connection';
export { Store } from './core/store/store';
export { migrate } from './migrations';
