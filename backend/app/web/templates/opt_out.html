{% extends "base.html" %}
{% set prefix = "opt_out.stopped." if is_opted_out else "opt_out.active." %}

{% block title %}{{ t(prefix ~ "title") }}{% endblock %}

{% block heading %}{% endblock %}

{% block content %}
<form class="empty whole-page" method="post">
  <h1>{{ self.title() }}</h1>
  <p class="muted">{{ t(prefix ~ "message", brand=brand_name) }}</p>
  <button class="button" name="is_opted_out" value="{{ 'false' if is_opted_out else 'true' }}">{{ t(prefix ~ "submit") }}</button>
</form>
{% endblock %}
