import { runMigrations, type MigrationServices, type Report } from '../core/formats/runner';
import { format2 } from './format2';
import { format3 } from './format3';
import { format4 } from './format4';
import { format5 } from './format5';
import { format6 } from './format6';

export const migrate = (services: MigrationServices, report: Report = () => {}): Promise<void> =>
  runMigrations(services, [format2, format3, format4, format5, format6], report);
