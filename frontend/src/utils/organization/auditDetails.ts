/** Words the details of an audit entry. Keys without a format here, such as ids, are left out. */
import { z } from 'zod/v3';

import { formatDayHours, formatWeekday } from './weeklyHours';
import type { AuditEntryResponse } from '../../api/generated';
import {
  zDayHours,
  zLanguage,
  zModule,
  zPermission,
  zPunchKind,
  zReportGroup,
  zRequestKind,
  zRequestStatus,
  zTender,
} from '../../api/generated/zod.gen';
import { i18n } from '../../i18n';
import type { en } from '../../i18n/en';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { formatMoney } from '../money';
import { formatList } from '../text';
import { formatDate, formatDateTime, formatDuration, formatMonth } from '../time';

interface AuditFact {
  label: string;
  text: string;
  /** True when `text` holds a previous and a new value. */
  isChange?: boolean;
}

interface BranchFormats {
  currency: string;
  timezone: string;
}

type Details = AuditEntryResponse['details'];
type DetailKey = keyof typeof en.audit.details;

/** Returns undefined for a value of another shape, since stored entries are never migrated. */
type Formatter = (value: unknown, branch: BranchFormats) => string | undefined;

const { t } = i18n;
const zDetails = z.record(z.string(), z.unknown()).catch({});

function defineFormatter<Value>(
  schema: z.ZodType<Value>,
  format: (value: Value, branch: BranchFormats) => string,
): Formatter {
  return (value, branch) => {
    const result = schema.safeParse(value);
    return result.success ? format(result.data, branch) || t('common.none') : undefined;
  };
}

const formatText = defineFormatter(z.union([z.string(), z.number()]), (value) => String(value));
const formatNames = defineFormatter(z.array(z.string()), formatList);
const formatAmount = defineFormatter(z.string(), (amount, { currency }) =>
  formatMoney(amount, currency),
);
const formatDay = defineFormatter(z.string().date(), (date) => formatDate(date, 'dayMonthYear'));
const formatMonthName = defineFormatter(z.string(), (month) => formatMonth(month));
const formatMinutes = defineFormatter(z.number(), formatDuration);
const formatPunchKind = defineFormatter(zPunchKind, (kind) =>
  kind === 'ot_start' || kind === 'ot_end'
    ? t(`attendance.punchKinds.${kind}`)
    : t('audit.punchNumber', { number: kind.replace('slot', '') }),
);
const formatRequestKind = defineFormatter(zRequestKind, (kind) =>
  t(`attendance.requests.kinds.${kind}`),
);

/** In the order of display. */
const formatters: [DetailKey, Formatter][] = [
  ['employee_name', formatText],
  ['customer_name', formatText],
  ['recipient_name', formatText],
  ['name', formatText],
  ['title', formatText],
  ['number', formatText],
  ['credential_ref', formatText],
  ['module', defineFormatter(zModule, (module) => t(`organization.modules.${module}.name`))],
  [
    'is_enabled',
    defineFormatter(z.boolean(), (isEnabled) => t(isEnabled ? 'audit.on' : 'audit.off')),
  ],
  ['role_names', formatNames],
  ['service_names', formatNames],
  ['kind', (value, branch) => formatPunchKind(value, branch) ?? formatRequestKind(value, branch)],
  [
    'status',
    defineFormatter(zRequestStatus, (status) => t(`attendance.requests.status.${status}`)),
  ],
  ['total', formatAmount],
  ['amount', formatAmount],
  ['price', formatAmount],
  ['tender', defineFormatter(zTender, (tender) => t(`sales.tenders.${tender}`))],
  ['discount', formatAmount],
  ['monthly_salary', formatAmount],
  ['hourly_overtime_rate', formatAmount],
  [
    'punched_at',
    defineFormatter(z.string(), (instant, { timezone }) => formatDateTime(instant, timezone)),
  ],
  ['report', defineFormatter(zReportGroup, (group) => t(`reports.groups.${group}`))],
  ['row_count', formatText],
  ['new_customer_count', formatText],
  ['session_count', formatText],
  ['invalid_row_count', formatText],
  ['month', formatMonthName],
  ['first_month', formatMonthName],
  ['first_date', formatDay],
  ['last_date', formatDay],
  ['hire_date', formatDay],
  ['last_day', formatDay],
  ['email', formatText],
  ['employee_number', formatText],
  [
    'is_bookable',
    defineFormatter(z.boolean(), (isBookable) =>
      t(isBookable ? 'employment.yes' : 'employment.no'),
    ),
  ],
  ['home_branch_name', formatText],
  ['clock_mode', formatText],
  ['address', formatText],
  ['tax_id', formatText],
  ['timezone', formatText],
  ['primary_color', formatText],
  ['language', defineFormatter(zLanguage, (language) => LANGUAGE_NAMES[language])],
  ['duration_minutes', formatMinutes],
  ['slot_interval_minutes', formatMinutes],
  ['booking_window_days', formatText],
  ['capacity', formatText],
  ['class_capacity', formatText],
  ['use_count', formatText],
  ['uses_left', formatText],
  ['expires_on', formatDay],
  ['business_date', formatDay],
  ['opening_float', formatAmount],
  ['expected_cash', formatAmount],
  ['counted_cash', formatAmount],
  ['note', formatText],
  ['validity_days', formatText],
  ['paid_percent', defineFormatter(z.number(), (percent) => `${percent}%`)],
  [
    'weekly_hours',
    defineFormatter(z.array(zDayHours), (days) =>
      days
        .map((day) => `${formatWeekday(day.weekday, 'weekday')} ${formatDayHours(day)}`)
        .join('\n'),
    ),
  ],
  ['reason', formatText],
];

function listGrantNames({ permissions, report_groups }: Details): string[] {
  return [
    ...z
      .array(zPermission)
      .catch([])
      .parse(permissions)
      .map((permission) => t(`roles.permissions.${permission}`)),
    ...z
      .array(zReportGroup)
      .catch([])
      .parse(report_groups)
      .map((group) => t(`roles.reportGroups.${group}`)),
  ];
}

function describeGrantChanges(before: Details, after: Details): AuditFact[] {
  const previousNames = listGrantNames(before);
  const names = listGrantNames(after);
  return [
    {
      label: t('audit.granted'),
      text: names.filter((name) => !previousNames.includes(name)).join('\n'),
    },
    {
      label: t('audit.revoked'),
      text: previousNames.filter((name) => !names.includes(name)).join('\n'),
    },
  ].filter(({ text }) => text !== '');
}

/** Of an entry with `before` and `after`, only the name and what changed are listed. */
export function listAuditFacts(details: Details, branch: BranchFormats): AuditFact[] {
  const before = zDetails.parse(details.before);
  const after = zDetails.parse(details.after);
  const values = { ...details, ...zDetails.parse(details.pay), ...before, ...after };

  const facts: AuditFact[] = [];
  for (const [key, format] of formatters) {
    const label = t(`audit.details.${key}`);
    const text = format(values[key], branch);
    const previousText = key in after ? format(before[key], branch) : undefined;
    const isWorthListing =
      key === 'name' ? !('employee_name' in values) : previousText === undefined;
    if (text && previousText && text !== previousText) {
      facts.push({ label, text: `${previousText} → ${text}`, isChange: true });
    } else if (text && isWorthListing) {
      facts.push({ label, text });
    }
  }
  return [...facts, ...describeGrantChanges(before, values)];
}
