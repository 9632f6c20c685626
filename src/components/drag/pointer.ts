import { makeMutable } from 'react-native-reanimated';

import type { Point } from '../measure';

/** Where the dragging finger is in the window. It lives on the UI thread, so following it renders nothing. */
export const dragPointer = makeMutable<Point>({ x: 0, y: 0 });
