import { childSchema, type Child } from '@/domain/records';
import { createFamilyCollection } from '@/stores/records/familyCollection';

export const children = createFamilyCollection({ name: 'child', schema: childSchema });

export const useChild = (id: string): Child | undefined => children.use((all) => all.get(id));

export const nameChild = (id: string, name: string): Promise<void> =>
  children.write(id, (child) => ({ id, createdAt: new Date().toISOString(), ...child, name }));

export const setActiveList = (childId: string, activeListId: string | undefined): Promise<void> =>
  children.write(childId, (child) =>
    child && child.activeListId !== activeListId ? { ...child, activeListId } : undefined,
  );
