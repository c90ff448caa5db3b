{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Your privacy{% endblock %}
{% block layout %}document{% endblock %}
{% block footer %}<a href="/auth/delete-account">Delete your account</a>{% endblock %}

{% block content %}
{% call ui.header(self.title()) %}
  Jukepin keeps what it needs to queue your tracks and count your credits. It shows no ads and sells no data.
{% endcall %}

<section>
  <h2>What we store</h2>
  <ul class="facts">
    {% call ui.fact("account", "Your account") %}
      Your display name, your e-mail, when you joined, and a hash of your password, never the password itself. We e-mail you only when a password reset is requested.
    {% endcall %}
    {% call ui.fact("playlist", "Check-ins and requests") %}
      Which venues you checked in at and when, the tracks you queued, and whether they played.
    {% endcall %}
    {% call ui.fact("credit", "Credits and purchases", tone="credit") %}
      Your balance and each change to it. For a purchase: the pack, the price, and the store’s receipt or transaction reference. We never see your card.
    {% endcall %}
    {% call ui.fact("lock", "Security records") %}
      Each sign-in, until you log out or {{ session_lifetime_days }} days pass. To limit password guessing, we count recent attempts under a scrambled form of your e-mail and IP address. These pages set one cookie, which protects their forms.
    {% endcall %}
  </ul>
</section>

<section>
  <h2>What stays private</h2>
  <ul class="facts">
    {% call ui.fact("location", "Your position isn’t stored", tone="success") %}
      The app sends it to find venues near you and to confirm that you are at one when you check in. Our server answers and discards it. Nothing is sent in the background.
    {% endcall %}
    {% call ui.fact("eye-off", "Requests are anonymous", tone="success") %}
      Venues and other guests see the track, never who queued it.
    {% endcall %}
  </ul>
</section>

<section>
  <h2>Who else gets data</h2>
  <p><strong>Apple or Google</strong> takes your payment, and receives your account’s random ID so that the credits reach you.</p>
  <p><strong>Mapbox</strong> draws the map, so it sees your IP address and the area you view. Its telemetry is turned off.</p>
  <p><strong>Firebase Crashlytics</strong> receives reports of crashes and failed requests, with details of your device and an installation ID. They hold no e-mail or position.</p>
  <p><strong>Our mail provider</strong> delivers reset codes.</p>
  <p><strong>Image hosts</strong> that a venue uses for artwork see your IP address when a cover loads.</p>
</section>

<section>
  <h2>On your phone</h2>
  <p>The app keeps your sign-in, your profile, your latest requests, the last venues and queue it showed, and the last area you searched, so that it opens without a connection. Logging out clears them.</p>
</section>

<section>
  <h2>Deleting your data</h2>
  <p>We keep your account until you delete it, under Profile in the app or <a href="/auth/delete-account">on this site</a>. That erases your profile, check-ins, requests and credits at once. Purchase records stay for accounting, without your identity or the receipt.</p>
</section>

{% if operator_email %}
<section>
  <h2>Contact</h2>
  <p>This service is run by {{ operator_name }}. For a copy of your data, a correction or a question, write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
</section>
{% endif %}
{% endblock %}
