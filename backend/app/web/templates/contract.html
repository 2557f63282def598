<section class="card stack" aria-labelledby="contract-title">
  <strong id="contract-title">{{ contract.title }}</strong>
  <p class="contract-text">
    {%- for part in contract.text_parts -%}
    {% if not loop.first %}<span data-signer-name="{{ t('contract.your_name') }}">{{ t("contract.your_name") }}</span>{% endif %}{{ part }}
    {%- endfor -%}
  </p>
</section>
<div class="field">
  <div class="signature-header">
    <small id="signature-label" class="grow">{{ t("contract.signature") }}</small>
    <button id="clear-signature" class="action" type="button">{{ t("contract.clear") }}</button>
  </div>
  <canvas id="signature-pad" width="640" height="320" role="img" aria-labelledby="signature-label"></canvas>
  <small>{{ t("contract.consent") }}</small>
  <p id="signature-error" class="banner" role="alert" {{ "" if "signature" in form.errors else "hidden" }}>{{ t("errors.invalid_signature") }}</p>
  <noscript><p class="banner">{{ t("contract.needs_script") }}</p></noscript>
</div>
<input type="hidden" name="contract_digest" value="{{ contract.digest }}">
{# A signature is kept only for the text that it was given for. #}
<input type="hidden" id="signature" name="signature" value="{{ form.values.signature if form.values.contract_digest == contract.digest else '' }}">
<script type="module" nonce="{{ nonce }}" src="{{ site_path }}/static/signature.js"></script>
