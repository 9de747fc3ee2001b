/**
 * Made-up receipts in the layouts of US tills and invoices, with `|` between lines. Each was paid on March 14, 2026.
 * `[what it is, the merchant of its charge, the charge, figures on it that were not charged, its text]`
 */
export const usReceipts = [
  [
    'a signed card slip',
    'Nonnas - Downtown',
    '-51.36',
    ['-8.56', '-7.70', '-50.50'],
    `NONNA'S KITCHEN|Server: Dana 03/14/2026|Table 12/1 8:14 PM|VISA|Card #XXXXXXXXXXXX4417|Approval: 04412C
    |Amount: $42.80|+ Tip: $8.56|= Total: $51.36|Suggested Tip:|18% (Tip $7.70 Total $50.50)|Customer Copy`,
  ],
  [
    'a bill with a table of tips',
    'Harbor Grill',
    '-42.80',
    ['-40.00', '-7.70', '-9.42', '-50.50', '-52.22'],
    `Harbor Grill|Check #41|Ordered: 3/14/26 7:02 PM|2 Fish Tacos $40.00|Subtotal $40.00|Tax $2.80|Total $42.80
    |Suggested gratuity|18% 20% 22%|Tip $7.70 $8.56 $9.42|Total $50.50 $51.36 $52.22|Powered by Toast`,
  ],
  [
    'a bill with the gratuity added',
    'Harbor Grill',
    '-250.00',
    ['-200.00', '-36.00', '-14.00'],
    `Harbor Grill|3/14/26|Guests: 8|Subtotal 200.00|Tax 14.00|Gratuity (18%) 36.00|Balance Due 250.00|Additional tip ____`,
  ],
  [
    'a gas pump',
    'Shell',
    '-43.19',
    ['-3.49', '-12.34'],
    `Welcome to Shell|1200 W MAIN ST|03/14/2026 08:12:44|PUMP# 4|REGULAR 12.343G|PRICE/GAL $3.499|FUEL TOTAL $ 43.19
    |CREDIT $ 43.19|XXXX XXXX XXXX 4417|Save 0.05/gal with Fuel Rewards`,
  ],
  [
    'a gas station of one of two brands',
    'ExxonMobil',
    '-30.00',
    [],
    `Exxon|QUICK STOP 12|DATE 3/14/26 9:01|GALLONS: 8.574|PRICE/G: $3.499|FUEL SALE $30.00|DEBIT $30.00`,
  ],
  [
    'groceries with cash back',
    'Walmart',
    '-82.80',
    ['-40.00', '-2.80'],
    `Give us feedback @ survey.walmart.com|Walmart|Save money. Live better.|GV MILK 007874235186 F 3.48 N|SUBTOTAL 40.00
    |TAX 1 7.000 % 2.80|TOTAL 42.80|DEBIT TEND 42.80|DEBIT CASH BACK 40.00|TOTAL DEBIT PURCHASE 82.80|CHANGE DUE 40.00
    |42.80 PURCHASE|40.00 CASH BACK|82.80 TOTAL PURCHASE|# ITEMS SOLD 9|03/14/26 17:22:08`,
  ],
  [
    'cash back that is not added up',
    'Kroger',
    '-62.80',
    ['-20.00', '-6.12'],
    `Kroger|Fresh for Everyone|BANANAS 1.24 F|TAX 0.80|**** BALANCE 42.80|US DEBIT Purchase|************4417 - C
    |PURCHASE: 42.80 CASHBACK: 20.00|CHANGE 20.00|03/14/26 06:05pm|TOTAL COUPONS $ 6.12|Annual Card Savings $412.07`,
  ],
  [
    'a warehouse club',
    'Costco',
    '-214.37',
    ['-203.10', '-11.27'],
    `COSTCO|WHOLESALE|Member 111802345|SUBTOTAL 203.10|TAX 11.27|**** TOTAL 214.37|AMOUNT: $214.37|03/14/2026 11:40
    |Visa 214.37|CHANGE 0.00|TOTAL TAX 11.27|INSTANT SAVINGS $ 8.00`,
  ],
  [
    'an order that shipped later, partly paid by gift card',
    'Amazon',
    '-32.80',
    ['-40.00', '-10.00', '-2.80'],
    `Final Details for Order #112-4410229-0012345|Order Placed: March 2, 2026|Amazon.com order number: 112-4410229-0012345
    |Order Total: $32.80|Shipped on March 14, 2026|1 of: Desk lamp $40.00|Sold by: Lumen Goods|Item(s) Subtotal: $40.00
    |Total before tax: $40.00|Estimated tax to be collected: $2.80|Gift Card Amount: -$10.00|Grand Total: $32.80
    |Credit Card transactions Visa ending in 4417: March 14, 2026: $32.80`,
  ],
  [
    'a hotel folio',
    'Seabright Inn Monterey',
    '-431.46',
    ['-189.00', '-26.73', '-378.00'],
    `Seabright Inn & Suites|Guest Folio|Arrive: 06Mar26 Depart: 14Mar26|Date Description Charges Credits
    |06Mar26 Room Charge 189.00|06Mar26 Occupancy Tax 26.73|07Mar26 Room Charge 189.00|07Mar26 Occupancy Tax 26.73
    |14Mar26 Visa XXXX4417 (431.46)|Balance: 0.00`,
  ],
  [
    'a hotel folio with its payment as a credit',
    'Seabright Inn',
    '-431.46',
    ['-189.00'],
    `Seabright Inn|Departure Date: 3/14/2026|3/12/2026 GUEST ROOM $189.00|3/14/2026 VS *4417 -$431.46
    |Total Charges $431.46|Total Payments -$431.46|Folio Balance $0.00`,
  ],
  [
    'a subscription',
    'Notely',
    '-12.00',
    [],
    `Receipt|Date paid March 14, 2026|Notely Labs, Inc.|$12.00 paid on March 14, 2026|Billing period Feb 14, 2026 to Mar 13, 2026
    |Subtotal $12.00|Total $12.00|Amount paid $12.00|Your plan renews on April 14, 2026`,
  ],
  [
    'a ride',
    'Uber',
    '-23.41',
    ['-19.20', '-4.21'],
    `Uber March 14, 2026|Thanks for riding, Sam|Total $23.41|Trip fare $19.20|Subtotal $19.20|Booking Fee $4.21|Payments
    |Apple Pay Visa ••••4417 $23.41`,
  ],
  [
    'a return',
    'Home Depot',
    '42.80',
    ['40.00', '-42.80'],
    `THE HOME DEPOT|How doers get more done.|03/14/26 02:10 PM|ORIG REC: 0412 061 33019 03/02/26|DRILL BIT SET -40.00
    |SUBTOTAL -40.00|SALES TAX -2.80|TOTAL -$42.80|XXXXXXXXXXXX4417 VISA -42.80|REFUND-CUSTOMER COPY`,
  ],
  [
    'a return in brackets',
    "Lowe's",
    '42.80',
    ['-42.80'],
    `LOWE'S HOME CENTERS, LLC|- RETURN -|SUBTOTAL: (40.00)|TAX: (2.80)|TOTAL RETURN: (42.80)|VISA: (42.80)|03/14/26 10:01:12`,
  ],
  [
    "a terminal's refund slip",
    'Lantern Books',
    '42.80',
    ['-42.80'],
    `LANTERN BOOKS|03/14/2026 12:01:09|CREDIT CARD|VISA REFUND|Card # XXXXXXXXXXXX4417|AMOUNT $42.80|CUSTOMER COPY`,
  ],
  [
    'a sale that speaks of refunds',
    'Lantern Books',
    '-42.80',
    ['42.80'],
    `LANTERN BOOKS|03/14/2026|Total (non-refundable) - $42.80|NO REFUND|Return policy|No refund without receipt`,
  ],
].map(([what, merchant, amount, others, text]) => ({
  ...{ what, merchant, amount, others },
  lines: text.split(/\s*\|/),
}));
