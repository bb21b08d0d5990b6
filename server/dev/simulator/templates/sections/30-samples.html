<h2>Sample data</h2>
<ul>
  <li>90 123 4567<small>The demo account, with three lines</small></li>
  <li>90 000 0000<small>A subscriber without packages</small></li>
  <li>Any other mobile number<small>A new subscriber with a phone balance of 500.00</small></li>
  <li>1042 7788<small>An electricity account that owes 40.00</small></li>
  <li>…0000 and …9999<small>A provider account that does not exist; one that refuses payments</small></li>
</ul>
