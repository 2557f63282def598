import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Module } from '../../api/generated';
import {
  getAccountQueryKey,
  listModuleDependenciesOptions,
  switchModuleMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { RowGroup, Section, SwitchRow } from '../ui';
import { HeadOfficeNotice } from './HeadOfficeNotice';

export function ModuleSwitches() {
  const { t } = useTranslation();
  const { path, isHeadOfficeLocked } = useBranch();
  const { data: dependencies } = useQuery(listModuleDependenciesOptions({ path }));
  return (
    <Section title={t('organization.settings.modules')}>
      {isHeadOfficeLocked && <HeadOfficeNotice />}
      <RowGroup>
        {Object.values(Module).map((module) => (
          <ModuleSwitch
            key={module}
            module={module}
            requiredModule={dependencies?.find((item) => item.module === module)?.required_module}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ModuleSwitch({ module, requiredModule }: { module: Module; requiredModule?: Module }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { path, hasModule, isHeadOfficeLocked } = useBranch();
  const { mutate, isPending, variables } = useMutation({
    ...switchModuleMutation(),
    // Stays pending until the account holds the new value, so that the switch does not flick back.
    onSuccess: () => queryClient.refetchQueries({ queryKey: getAccountQueryKey() }),
    onError: useFeedback().showError,
  });
  const isBlocked = requiredModule !== undefined && !hasModule(requiredModule);

  return (
    <SwitchRow
      title={t(`organization.modules.${module}.name`)}
      subtitle={
        isBlocked
          ? t('organization.settings.moduleRequires', {
              module: t(`organization.modules.${requiredModule}.name`),
            })
          : t(`organization.modules.${module}.hint`)
      }
      isOn={isPending ? variables.body.is_enabled : hasModule(module)}
      isDisabled={isHeadOfficeLocked || isBlocked}
      onChange={(isEnabled) =>
        mutate({ path: { ...path, module }, body: { is_enabled: isEnabled } })
      }
    />
  );
}
