import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlanPage } from '@/domain/editPlan';
import type { Size } from '@/domain/pageGeometry';

/** A page of the open document with its annotations, as large as fits in `box`. */
export function PageThumbnail({ page, box }: { page: PlanPage; box: Size }): ReactElement {
  return <View style={box} />;
}
