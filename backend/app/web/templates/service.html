{% extends "base.html" %}
{% from "parts.html" import describe_service, draw_calendar %}
{% set step = 1 %}

{% block title %}{{ t("service.title") }}{% endblock %}

{% block content %}
{% for category in catalog.categories %}
<h2>{{ category.name or t("service.uncategorized") }}</h2>
<div class="card rows">
  {% for service in category.services %}
  <a class="row" href="{{ selection.build_link(service_id=service.id, start_at=None) }}">
    {{ describe_service(service, access.currency) }}
    <span class="chevron"></span>
  </a>
  {% endfor %}
</div>
{% else %}
<div class="empty">
  {{ draw_calendar() }}
  <p class="muted">{{ t("service.empty") }}</p>
</div>
{% endfor %}
{% endblock %}
