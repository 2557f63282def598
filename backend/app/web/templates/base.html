{% set step_count = 3 %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %}{% if access is defined %} · {{ access.brand.name }}{% endif %}</title>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="{{ site_path }}/static/site.css">
  {% if access is defined %}
  {% set palette = access.brand.primary_color | palette %}
  <style nonce="{{ nonce }}">
    :root {
      --brand: {{ palette.brand }};
      --on-brand: {{ palette.on_brand }};
      --light-accent: {{ palette.light_accent }};
      --dark-accent: {{ palette.dark_accent }};
    }
  </style>
  {% endif %}
</head>
<body>
  {% if access is defined %}
  <header>
    <div class="row">
      {% if access.brand.logo_file_id %}
      <img class="logo" src="/public/files/{{ access.brand.logo_file_id }}" alt="">
      {% else %}
      <span class="logo monogram" aria-hidden="true">{{ access.brand.name[0] | upper }}</span>
      {% endif %}
      <p class="grow"><strong>{{ access.brand.name }}</strong><small>{{ access.branch.name }}</small></p>
      {% if step is defined %}
      <small class="fixed">{{ t("step", number=step, total=step_count) }}</small>
      {% endif %}
    </div>
    {% if step is defined %}
    <progress value="{{ step }}" max="{{ step_count }}" aria-hidden="true"></progress>
    {% endif %}
  </header>
  {% endif %}
  <main>
    <div class="title-row">
      {% block heading %}<h1>{{ self.title() }}</h1>{% endblock %}
      {% block language_switch %}
      {% for link in switch_links %}
      <a class="action language-switch" href="{{ link.url }}" lang="{{ link.language }}" hreflang="{{ link.language }}">{{ link.name }}</a>
      {% endfor %}
      {% endblock %}
    </div>
    {% if form is defined and "form" in form.errors %}
    <p class="banner" role="alert">{{ form.errors["form"] }}</p>
    {% endif %}
    {% block content %}{% endblock %}
  </main>
</body>
</html>
