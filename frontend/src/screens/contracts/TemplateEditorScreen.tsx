import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { TemplateKind } from '../../api/generated';
import { listTemplateGroupsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { TemplateForm } from '../../components/contracts/TemplateForm';
import { BlockSkeleton, PendingScreen } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';

/** Without `templateId`, it adds a template. */
export function TemplateEditorScreen({
  route,
}: StaticScreenProps<{ kind: TemplateKind; templateId?: string }>) {
  const query = useQuery(listTemplateGroupsOptions({ path: useBranch().path }));
  const group = query.data?.find(({ kind }) => kind === route.params.kind);
  if (!group) {
    return <PendingScreen query={query} skeleton={<BlockSkeleton heights={[52, 280]} />} />;
  }
  return (
    <TemplateForm
      group={group}
      template={group.templates.find(({ id }) => id === route.params.templateId)}
    />
  );
}
