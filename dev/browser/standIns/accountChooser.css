.account-chooser {
  box-sizing: border-box;
  width: 340px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  color: #171a21;
}
.account-chooser::backdrop {
  background: rgb(23 26 33 / 60%);
}
.account-chooser form {
  display: grid;
  gap: 8px;
}
.account-chooser h2 {
  margin: 0;
  outline: 0;
  font: 18px Poppins-SemiBold;
}
.account-chooser small {
  display: block;
  color: #5b6472;
  font: 13px Poppins-Regular;
}
.account-chooser button {
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #f3f5f8;
  color: inherit;
  font: 15px Poppins-SemiBold;
  text-align: left;
  cursor: pointer;
}
.account-chooser button:hover {
  background: #e4ecfa;
}
.account-chooser .cancel {
  background: none;
  color: #1f5fd6;
  text-align: center;
}
