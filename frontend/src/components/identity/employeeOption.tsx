import { EmployeeAvatar } from './EmployeeAvatar';
import type { SelectOption } from '../ui';

export function buildEmployeeOption({
  id,
  name,
}: {
  id: string;
  name: string;
}): SelectOption<string> {
  return { value: id, label: name, leading: <EmployeeAvatar employeeId={id} name={name} /> };
}
