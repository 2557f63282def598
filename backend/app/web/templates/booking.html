{% extends "base.html" %}
{% set state = "ended" if booking.status in ("booked", "waitlisted") and booking.has_ended else booking.status %}

{% block title %}{{ t("booking.title." ~ state) }}{% endblock %}

{% block content %}
<div class="hero {{ state }}">
  <h2>{{ booking.start_at | local_date(access.timezone) | date("long") }}</h2>
  <p class="display">{{ booking.start_at | local_time(access.timezone) }}–{{ booking.end_at | local_time(access.timezone) }}</p>
  <p>{{ booking.service_name }} · {{ booking.price | money(access.currency) }}</p>
</div>

{% if state == "booked" %}
<figure class="card code">
  <img src="{{ booking.check_in_code | qr_data_uri }}" width="200" height="200" alt="{{ t('booking.code') }}">
  <figcaption><strong>{{ booking.check_in_code | code }}</strong><small>{{ t("booking.code_hint") }}</small></figcaption>
</figure>
{% elif state == "waitlisted" %}
<p class="card stack">
  <strong>{{ t("waitlist.position", position=booking.waitlist_position) }}</strong>
  <span class="muted">{{ t("waitlist.hint") }}</span>
</p>
{% endif %}

<dl class="card rows">
  <div class="row"><dt>{{ t("booking.name") }}</dt><dd>{{ booking.visitor_name }}</dd></div>
  <div class="row"><dt>{{ t("booking.staff") }}</dt><dd>{{ booking.staff_name }}</dd></div>
  <div class="row"><dt>{{ t("booking.address") }}</dt><dd>{{ booking.branch.address or booking.branch.name }}</dd></div>
</dl>

{% if state == "booked" %}
<a class="button" href="/public/bookings/{{ booking.token }}/booking.ics">{{ t("booking.add_to_calendar") }}</a>
{% endif %}
{% if state in ("booked", "waitlisted") %}
{% set text_prefix = "booking." if state == "booked" else "waitlist." %}
<h2>{{ t("booking.link_title") }}</h2>
<p class="card stack">
  <a class="action" href="{{ booking.url }}">{{ booking.url }}</a>
  <small>{{ t(text_prefix ~ "link_hint") }}</small>
</p>
{% if booking.can_cancel %}
<button class="button destructive" popovertarget="cancellation">{{ t(text_prefix ~ "cancel") }}</button>
{# A browser without popovers shows this card in the page. #}
<div id="cancellation" class="card" popover role="dialog" aria-labelledby="cancellation-title">
  <form class="stack" method="post" action="{{ booking.token | private_path }}/cancel">
    <strong id="cancellation-title">{{ t(text_prefix ~ "cancel_title") }}</strong>
    <p class="muted">{{ t(text_prefix ~ "cancel_message") }}</p>
    <button class="button destructive">{{ t(text_prefix ~ "cancel_confirm") }}</button>
    <button class="button secondary" type="button" popovertarget="cancellation">{{ t(text_prefix ~ "keep") }}</button>
  </form>
</div>
{% endif %}
{% elif booking.rebooking %}
<a class="button" href="{{ site_path }}/{{ booking.rebooking.booking_code }}?service_id={{ booking.rebooking.service_id }}">{{ t("booking.book_again") }}</a>
{% elif state != "checked_in" %}
<p class="muted">{{ t("booking.book_again_hint") }}</p>
{% endif %}
{% endblock %}
