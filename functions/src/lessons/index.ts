import type { Feature } from '../core/feature';
import { setLessons } from './setLessons';

export const lessonsFeature: Feature = { commands: [setLessons] };
