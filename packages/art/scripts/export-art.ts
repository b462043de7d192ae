import { exportAnimations } from './export-animations';
import { exportIcons } from './export-icons';
import { exportImages } from './export-images';

void Promise.all([exportImages(), exportIcons(), exportAnimations()]);
