@import './page.css';
@import './controls.css';
@import './cards.css';
