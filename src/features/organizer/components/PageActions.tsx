import type { ReactElement } from 'react';
import { v4 as uuid } from 'uuid';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { hideToast, showError } from '@/components/overlay/Toast';
import { SelectionToolbar } from '@/components/SelectionToolbar';
import { useLayout } from '@/components/useLayout';
import type { EditPlan } from '@/domain/editPlan';
import { deletePages, duplicatePages, rotatePages } from '@/domain/pageEdits';
import { getEditSession } from '@/services/editing';

import type { PageSelection } from '../usePageSelection';

const LABELS_FROM = { actions: 800, all: 960 };

interface PageAction {
  label: string;
  icon: IconName;
  change(plan: EditPlan, ids: ReadonlySet<string>): EditPlan;
}

const ACTIONS: readonly PageAction[] = [
  { label: 'Rotate left', icon: 'rotate-left', change: (plan, ids) => rotatePages(plan, ids, -90) },
  { label: 'Rotate right', icon: 'rotate-right', change: (plan, ids) => rotatePages(plan, ids, 90) },
  { label: 'Duplicate', icon: 'content-copy', change: (plan, ids) => duplicatePages(plan, ids, uuid) },
  { label: 'Delete', icon: 'trash-can-outline', change: deletePages },
];

/** Makes one step of the open document, or says why not. */
export function applyChange(change: (plan: EditPlan) => EditPlan): void {
  try {
    getEditSession().apply(change);
    hideToast();
  } catch (error) {
    showError(error);
  }
}

export function PageActions({
  selection: { ids, select },
  onInsert,
}: {
  selection: PageSelection;
  onInsert(): void;
}): ReactElement {
  const { width, textScale } = useLayout();
  const iconOnly = width < LABELS_FROM.actions * textScale;
  return (
    <SelectionToolbar
      count={ids.size}
      iconOnly={width < LABELS_FROM.all * textScale}
      onSelectAll={() => select(getEditSession().plan.pages)}
      onSelectNone={() => select([])}
    >
      {ACTIONS.map(({ label, icon, change }) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          iconOnly={iconOnly}
          disabled={ids.size === 0}
          onPress={() => applyChange((plan) => change(plan, ids))}
        />
      ))}
      <Button label="Insert" icon="file-plus-outline" iconOnly={iconOnly} onPress={onInsert} />
    </SelectionToolbar>
  );
}
