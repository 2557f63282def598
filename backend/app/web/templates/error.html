{% extends "base.html" %}
{% from "parts.html" import draw_calendar %}

{% block title %}{{ t("error.title") }}{% endblock %}

{% block heading %}{% endblock %}

{% block content %}
<div class="empty whole-page">
  {{ draw_calendar() }}
  <h1>{{ self.title() }}</h1>
  <p class="muted" role="alert">{{ message }}</p>
</div>
{% endblock %}
