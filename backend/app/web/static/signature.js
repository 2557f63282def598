// The booking page's signature pad. It keeps the drawing in a hidden field as a PNG data URI.

const canvas = document.getElementById('signature-pad');
const signatureField = document.getElementById('signature');
const nameField = document.getElementById('name');
const errorMessage = document.getElementById('signature-error');
const context = canvas.getContext('2d');
Object.assign(context, { lineWidth: 4, lineCap: 'round', lineJoin: 'round' });

function extendStroke(event) {
  const scale = canvas.width / canvas.clientWidth;
  context.lineTo(event.offsetX * scale, event.offsetY * scale);
  context.stroke();
}

function showSignerName() {
  for (const element of document.querySelectorAll('[data-signer-name]')) {
    element.textContent = nameField.value.trim() || element.dataset.signerName;
  }
}

/** Redraws the signature of a form that the server refused. */
function restoreSignature() {
  if (signatureField.value) {
    const image = document.createElement('img');
    image.addEventListener('load', () => context.drawImage(image, 0, 0));
    image.src = signatureField.value;
  }
}

canvas.addEventListener('pointerdown', (event) => {
  if (event.isPrimary) {
    canvas.setPointerCapture(event.pointerId);
    context.beginPath();
    extendStroke(event);
  }
});

canvas.addEventListener('pointermove', (event) => {
  if (event.isPrimary && canvas.hasPointerCapture(event.pointerId)) {
    extendStroke(event);
  }
});

canvas.addEventListener('lostpointercapture', () => {
  signatureField.value = canvas.toDataURL();
  errorMessage.hidden = true;
});

document.getElementById('clear-signature').addEventListener('click', () => {
  context.clearRect(0, 0, canvas.width, canvas.height);
  signatureField.value = '';
});

signatureField.form.addEventListener('submit', (event) => {
  if (!signatureField.value) {
    event.preventDefault();
    errorMessage.hidden = false;
    canvas.scrollIntoView({ block: 'center' });
  }
});

nameField.addEventListener('input', showSignerName);
showSignerName();
restoreSignature();
