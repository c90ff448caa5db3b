{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}Delete for good?{% endblock %}

{% block content %}
{% call ui.header(self.title(), overline="Step 2 of 2") %}This can’t be undone.{% endcall %}
<ul class="facts">
  {% call ui.fact("account", display_name) %}{{ values.email }}{% endcall %}
</ul>
<ul class="facts">
  {% if credit_balance %}
  {% call ui.fact("credit", "You will lose %d credit%s"|format(credit_balance, "" if credit_balance == 1 else "s"), tone="credit") %}
    Credits can’t be refunded or moved to another account.
  {% endcall %}
  {% else %}
  {% call ui.fact("credit", "You have no credits to lose", tone="credit") %}Your balance is 0.{% endcall %}
  {% endif %}
  {% call ui.fact("trash", "Your history is erased", tone="danger") %}
    Tracks you have waiting leave the queue, without a refund.
  {% endcall %}
  {% call ui.fact("receipt", "Purchase records stay") %}
    We keep them for accounting, with nothing that names you.
  {% endcall %}
</ul>
{% call ui.form("/auth/delete-account/confirm") %}
  {{ ui.hidden_field("email") }}
  <input type="hidden" name="deletion_token" value="{{ deletion_token }}">
  <button class="button button-danger">Delete my account</button>
{% endcall %}
<p class="alternative"><a href="/auth/delete-account/cancelled">Keep my account</a></p>
{% endblock %}
