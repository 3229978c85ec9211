.columns {
  display: flex;
  flex: 1;
}

.form {
  flex: 1;
  min-width: 0;
}

@media (width >= 56.25em) {
  .form {
    align-self: center;
  }
}
