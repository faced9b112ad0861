import type { StudyScope } from '@/catalog/studyScope';

export function getScopeKey(scope: StudyScope): string {
  return scope.kind === 'list' ? `list:${scope.listId}` : scope.kind;
}
