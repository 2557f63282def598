import { useEmployeePhoto } from '../../hooks/identity/useEmployeePhoto';
import { Avatar, type AvatarProps } from '../ui';

export interface EmployeeAvatarProps extends Omit<AvatarProps, 'photoUri'> {
  employeeId: string;
}

/** An employee's photo, or their initials while there is none. */
export function EmployeeAvatar({ employeeId, ...avatarProps }: EmployeeAvatarProps) {
  return <Avatar {...avatarProps} photoUri={useEmployeePhoto(employeeId).photoUri} />;
}
