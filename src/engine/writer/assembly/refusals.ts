import { Refusal } from '@/domain/errors';

export function damagedFile(): Refusal {
  return new Refusal('Part of the file is damaged, so it cannot be rewritten safely');
}

export function dynamicForm(): Refusal {
  return new Refusal('This is an XFA form, whose content would be lost if its pages were changed');
}
