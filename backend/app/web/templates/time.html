{% extends "base.html" %}
{% from "parts.html" import describe_service, describe_staff, draw_calendar %}
{% set step = 2 %}

{% block title %}{{ t("time.title") }}{% endblock %}

{% block content %}
<div class="card rows">
  <a class="row" href="{{ selection.build_link(service_id=None) }}">
    {{ describe_service(service, access.currency) }}
    <span class="action">{{ t("change") }}</span>
  </a>
  <details>
    <summary class="row">
      {{ describe_staff(service, staff, selection.staff_id) }}
      <span class="action">{{ t("change" if selection.staff_id else "choose") }}</span>
    </summary>
    <div class="chips staff">
      {% for staff_id in [None] + staff | list %}
      <a href="{{ selection.build_link(staff_id=staff_id) }}" aria-current="{{ (staff_id == selection.staff_id) | lower }}">
        {{ describe_staff(service, staff, staff_id) }}
      </a>
      {% endfor %}
    </div>
  </details>
</div>

<div class="month">
  <details class="grow">
    <summary>{{ selected_date | date("month") }} <span class="chevron down"></span></summary>
    <form class="row" method="get">
      <input type="hidden" name="service_id" value="{{ service.id }}">
      {% if selection.staff_id %}
      <input type="hidden" name="staff_id" value="{{ selection.staff_id }}">
      {% endif %}
      <input class="grow" type="date" name="date" aria-label="{{ t('time.date') }}" required
             value="{{ selected_date }}" min="{{ access.today }}" max="{{ access.last_bookable_date }}">
      <button class="button secondary fixed">{{ t("time.show_date") }}</button>
    </form>
  </details>
  <nav>
    {% if week_dates[0] > access.today %}
    <a href="{{ selection.build_link(date=selected_date - one_week) }}" aria-label="{{ t('time.previous_week') }}"><span class="chevron left"></span></a>
    {% endif %}
    {% if week_dates[-1] < access.last_bookable_date %}
    <a href="{{ selection.build_link(date=selected_date + one_week) }}" aria-label="{{ t('time.next_week') }}"><span class="chevron"></span></a>
    {% endif %}
  </nav>
</div>
<nav class="week" aria-label="{{ t('time.date') }}">
  {% for day in week_dates %}
  <a aria-current="{{ (day == selected_date) | lower }}"
     {% if access.today <= day <= access.last_bookable_date %}
     href="{{ selection.build_link(date=day) }}" aria-label="{{ day | date('long') }}"
     {% else %}
     role="link" aria-disabled="true"
     {% endif %}>
    <small>{{ day | date("weekday") }}</small>{{ day | date("day") }}
  </a>
  {% endfor %}
</nav>

{% if class_sessions %}
<div class="card rows">
  {% for class_session in class_sessions %}
  <a class="row" href="{{ selection.build_link(date=selected_date, start_at=class_session.start_at, class_session_id=class_session.id) }}">
    <span class="grow">
      {{ class_session.start_at | local_time(access.timezone) }}
      <small>{{ class_session.staff_name }}</small>
    </span>
    {% if class_session.free_seat_count == 0 %}
    <span class="muted">{{ t("class.full") }}</span>
    {% else %}
    <span class="action">{{ t_plural("class.free_seats", class_session.free_seat_count) }}</span>
    {% endif %}
    <span class="chevron"></span>
  </a>
  {% endfor %}
</div>
{% elif start_times_by_period %}
{% for period, start_times in start_times_by_period.items() %}
<h2>{{ t("time." ~ period) }}</h2>
<div class="chips">
  {% for start_at in start_times %}
  <a href="{{ selection.build_link(date=selected_date, start_at=start_at) }}">{{ start_at | local_time(access.timezone) }}</a>
  {% endfor %}
</div>
{% endfor %}
{% else %}
<div class="empty">
  {{ draw_calendar() }}
  <p><strong>{{ t("class.empty_title" if service.is_class else "time.empty_title") }}</strong><br><span class="muted">{{ t("time.empty_message") }}</span></p>
  {% if next_open_date %}
  <a class="button" href="{{ selection.build_link(date=next_open_date) }}">{{ t("time.next_open_date", date=next_open_date | date("short")) }}</a>
  {% endif %}
</div>
{% endif %}
{% endblock %}
