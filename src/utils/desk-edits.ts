import type { Schema } from '../types/api';

/** A desk has no `qrToken` until the server has saved it. */
export interface EditorDesk extends Omit<Schema<'AdminDesk'>, 'floorId' | 'qrToken'> {
  qrToken?: string;
}

export type DeskChanges = Partial<Omit<EditorDesk, 'id'>>;

export type DeskEdit =
  | { type: 'add'; desks: EditorDesk[] }
  | { type: 'update'; deskId: string; changes: DeskChanges }
  | { type: 'delete'; deskIds: string[] };

export function affectsDesk(edit: DeskEdit, { id }: EditorDesk): boolean {
  switch (edit.type) {
    case 'add':
      return edit.desks.some(desk => desk.id === id);
    case 'update':
      return edit.deskId === id;
    case 'delete':
      return edit.deskIds.includes(id);
  }
}

/** Idempotent, because a refetch can deliver the result of `edit` before its own response does. */
export function applyDeskEdit(desks: EditorDesk[], edit: DeskEdit): EditorDesk[] {
  if (edit.type === 'update') {
    return desks.map(desk => (affectsDesk(edit, desk) ? { ...desk, ...edit.changes } : desk));
  }
  const otherDesks = desks.filter(desk => !affectsDesk(edit, desk));
  return edit.type === 'add' ? [...otherDesks, ...edit.desks] : otherDesks;
}
