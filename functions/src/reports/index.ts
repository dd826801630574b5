import type { Feature } from '../core/feature';
import { exportFamilyData } from './exportFamilyData';
import { exportStatement } from './exportStatement';

export const reportsFeature: Feature = { commands: [exportStatement, exportFamilyData] };
