{% macro describe_service(service, currency) %}
<span class="grow">
  {{ service.name }}
  <small>{{ t("class.label") ~ " · " if service.is_class else "" }}{{ service.duration_minutes | duration }} · {{ service.price | money(currency) }}</small>
</span>
{% endmacro %}

{% macro describe_staff(service, staff, staff_id) %}
<span class="grow">{{ staff[staff_id].name if staff_id else t("class.any_coach" if service.is_class else "any_staff") }}</span>
{% endmacro %}

{% macro draw_calendar() %}
<svg class="illustration" viewBox="0 0 48 48" aria-hidden="true">
  <rect x="12" y="14" width="24" height="21" rx="4"/>
  <path d="M12 21h24M19 11v5M29 11v5M20 28h8"/>
</svg>
{% endmacro %}
