<h2>Cards and fines</h2>
<ul>
  {% for profile in card_profiles %}
  <li>{{ profile.number }}<small>{{ profile.description }}</small></li>
  {% endfor %}
  <li>Any future expiry<small>Any security code except 000; the bank's code arrives under SMS</small></li>
  <li>91 800 4455<small>Another user's wallet</small></li>
  <li>1234AB01<small>Any plate has four fines; paying the parking fine is refused</small></li>
  <li>0000AA01<small>A plate without fines</small></li>
</ul>
