const MAX_PHONE_WIDTH = 720;

const isPhoneSized = window.innerWidth <= MAX_PHONE_WIDTH;
if (isPhoneSized) {
  window.location.replace('./app.html');
}

document.querySelector('button')?.addEventListener('click', () => {
  document.querySelector('iframe')?.classList.toggle('landscape');
});
