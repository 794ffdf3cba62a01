import type { Scenes } from './scene';

export const QR_SCENES: Scenes = {};
