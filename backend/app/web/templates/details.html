{% extends "base.html" %}
{% from "parts.html" import describe_service, describe_staff %}
{% set step = 3 %}

{% macro render_field(name, input_type, autocomplete, hint="") %}
<div class="field">
  <label for="{{ name }}">{{ t("details." ~ name) }}</label>
  <input id="{{ name }}" name="{{ name }}" type="{{ input_type }}" autocomplete="{{ autocomplete }}"
         value="{{ form.values[name] }}" maxlength="100" required
         aria-invalid="{{ (name in form.errors) | lower }}" aria-describedby="{{ name }}-note">
  {% if name in form.errors %}
  <small id="{{ name }}-note" class="error" role="alert">{{ form.errors[name] }}</small>
  {% else %}
  <small id="{{ name }}-note">{{ hint }}</small>
  {% endif %}
</div>
{% endmacro %}

{% block title %}{{ t("details.title") }}{% endblock %}

{# Switching reloads the page, which would lose what was typed and drawn. #}
{% block language_switch %}{% endblock %}

{% block content %}
{% set start_date = selection.start_at | local_date(access.timezone) %}
{% set start_time = selection.start_at | local_time(access.timezone) %}
<div class="card rows">
  <div class="row">{{ describe_service(service, access.currency) }}</div>
  <a class="row" href="{{ selection.build_link(date=start_date, start_at=None, class_session_id=None) }}">
    <span class="grow">
      {{ join_date_time(date=start_date | date("long"), time=start_time) }}
      <small>{{ class_session.staff_name if class_session else describe_staff(service, staff, selection.staff_id) }}</small>
    </span>
    <span class="action">{{ t("change") }}</span>
  </a>
</div>
<form class="stack" method="post" action="{{ selection.build_link() }}">
  <input type="hidden" name="idempotency_key" value="{{ form.values.idempotency_key }}">
  {{ render_field("name", "text", "name") }}
  {{ render_field("phone", "tel", "tel", t("details.phone_hint", brand=access.brand.name)) }}
  {% if contract %}
  {% include "contract.html" %}
  {% endif %}
  {% if class_session and class_session.free_seat_count == 0 %}
  <input type="hidden" name="should_join_waitlist" value="true">
  <p class="muted">{{ t("waitlist.hint") }}</p>
  <button class="button">{{ t("waitlist.join") }}</button>
  {% else %}
  <button class="button">{{ t("details.submit", date=start_date | date("short"), time=start_time) }}</button>
  {% endif %}
  {% if other_slots.start_times or other_slots.class_sessions %}
  <h2>{{ t("details.other_times") }}</h2>
  <div class="chips">
    {% for start_at in other_slots.start_times %}
    <button formaction="{{ selection.build_link(start_at=start_at) }}">{{ start_at | local_time(access.timezone) }}</button>
    {% endfor %}
    {% for other in other_slots.class_sessions %}
    <button formaction="{{ selection.build_link(start_at=other.start_at, class_session_id=other.id) }}">{{ other.start_at | local_time(access.timezone) }}</button>
    {% endfor %}
  </div>
  {% endif %}
</form>
{% endblock %}
