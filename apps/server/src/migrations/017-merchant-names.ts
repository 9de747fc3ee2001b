/**
 * Chains that banks spell in several ways. A spelling is the letters of a name's first two words, or, with a star, of a
 * first word in capitals that anything may follow.
 */
const CHAINS = {
  '7-Eleven': '7ELEVEN 7ELEVEN*',
  Airbnb: 'AIRBNB*',
  Amazon:
    'AMZN* AMAZONMKTPL AMAZONMKTPLACE AMAZONMKTP AMAZONMARK AMAZONMARKETPLACE AMAZONMARKEPLACE AMAZONRET AMAZONRETA AMAZONRETAIL AMAZONCOM',
  'Amazon Prime': 'AMAZONPRIME AMAZONPRIME* AMAZONPRIMEMEMBERSHIP AMZNPRIME',
  Apple: 'APL APLITUNES APPLESTORE',
  'AT&T': 'ATT ATTBILL ATTPAYMENT',
  'Barnes & Noble': 'BARNESNOB* BARNESNOBLE BARNESNOBLE*',
  'Best Buy': 'BESTBUY BESTBUYCOM',
  Chevron: 'CHEVRON*',
  'Chick-fil-A': 'CHICKFILA* CHICKFIL',
  Chipotle: 'CHIPOTLE*',
  Costco: 'COSTCOWHSE COSTCOWHOLESALE',
  CVS: 'CVS*',
  DoorDash: 'DOORDASH* DDDOORDASH',
  "Dunkin'": 'DUNKIN*',
  eBay: 'EBAY* EBAYO',
  ExxonMobil: 'EXXON* EXXONMOBIL*',
  'Home Depot': 'HOMEDEPOT',
  "Lowe's": 'LOWES',
  Lyft: 'LYFT*',
  "McDonald's": 'MCDONALDS MCDONALDS*',
  PayPal: 'PAYPAL',
  Safeway: 'SAFEWAYSTORE',
  Shell: 'SHELLOIL SHELLSERVICE',
  'Southwest Airlines': 'SOUTHWES SOUTHWESTAIR',
  Spotify: 'SPOTIFY* SPOTIFYUSA',
  Starbucks: 'STARBUCKS* STARBUCKSSTORE',
  Target: 'TARGETT',
  "Trader Joe's": 'TRADERJOE TRADERJOES',
  Uber: 'UBERTRIP UBERTECHNOLOGIES UBR',
  'Uber Eats': 'UBEREATS',
  Walgreens: 'WALGREENS*',
  Walmart: 'WALMART WALMART* WMSUPERCENTER WMSUPERC WALWALMART',
  'Whole Foods': 'WHOLEFDS* WHOLEFOODS',
};

const chainBySpelling = JSON.stringify(
  Object.fromEntries(
    Object.entries(CHAINS).flatMap(([name, spellings]) => spellings.split(' ').map((key) => [key, name])),
  ),
);

// Every new row pays for these functions. They compare words with lists where they can, since a long pattern takes
// three times as long.
export default String.raw`
-- Drops what banks and card processors put before a name. In "Debit card fee" those words are the name.
create function without_lead_in(name text) returns text language plpgsql immutable parallel safe as $$
declare lead_in text collate "C"; whole constant text := name;
begin
  if upper(right(name, 4)) = ' FEE' then return name; end if;
  loop
    lead_in := upper(split_part(name, ' ', 1) || ' ' || split_part(name, ' ', 2));
    if lead_in <> all('{DEBIT CARD,CHECK CARD,CARD PURCHASE,VISA PURCHASE,VISA DEBIT,VISA DDA,PIN PURCHASE,WITH PIN,
        PURCHASE AT,PURCHASE RETURN,PURCHASE INTL,AUTHORIZED ON,RECURRING PAYMENT,POS WITHDRAWAL,POS DEB,POS PURCH,
        ACH WITHDRAWAL,ACH CREDIT,ACH DEPOSIT,ACH PMT,MOBILE PURCHASE,SIGNATURE PURCHASE,ELECTRONIC WITHDRAWAL,
        EXTERNAL WITHDRAWAL,PREAUTHORIZED DEBIT,DIRECT DEBIT,PMNT SENT,PURCHASE -VISA,REVERSAL ON,PUR AP,
        "AUTOMATIC WITHDRAWAL,","AUTOMATIC DEPOSIT,",ELECTRONIC DEPOSIT}') then
      if lead_in = any('{WITHDRAWAL POS,WITHDRAWAL ACH,WITHDRAWAL DEBIT,DEPOSIT ACH,VISA -,DIGITAL CARD,VISA CHECK}')
          or rtrim(lead_in, '#X0123456789') = any('{"CARD ","VISA "}') then
        lead_in := split_part(lead_in, ' ', 1);
      elsif lead_in = any('{POINT OF,PURCHASE WITH,MONEY TRANSFER}') then
        lead_in := substring(name from
          '(?i)^(?:point of sale(?: withdrawal| purchase)?(?: us [a-z]{2} [^,]+,)?|purchase with pin|.* authorized on)');
        exit when lead_in is null;
      elsif lead_in like 'DEBIT CARD/%' or lead_in like '#%/POS %' then
        lead_in := split_part(lead_in, '/', 1) || '/';
      else
        lead_in := split_part(lead_in, ' ', 1);
        exit when lead_in <> all('{POS,ACH,DBT,CRD,DDA,PUR,DEBIT,CHECKCARD,CHKCARD,PURCHASE,RECURRING,APLPAY,GGLPAY,
            DEBIT-,PENDING:,REVERSAL:}')
          and (length(lead_in) < 4 or lead_in = '7-11' or ltrim(lead_in, '#*X/:-0123456789') <> '');
      end if;
    end if;
    name := ltrim(substr(name, length(lead_in) + 1), ' -');
  end loop;
  -- "Purchase of a desk" and "2026 taxes" are a person's words.
  if left(name, 1) between 'a' and 'z' and whole !~ ' \d{4} |\d/\d|[A-Z]{2}' then return whole; end if;
  while name like '%*%' and upper(rtrim(split_part(name, '*', 1))) = any('{"",SQ,SQU,TST,SP,PP,PAYPAL,PY,IN,INT,DD,BT,
      IC,FS,FSP,WPY,SUMUP,GOOGLE,ADY,EB,CKO,CKE,CLV,CLOVER,PAR,SPO,UEP,ZTL,IZ,PMT,MED,WL,LS,2CO,DRI,DNH,GDP,ACT,NYX,
      CTLP,SSP,FH,OLO,BCS,CPI,ICP,NIC,PPY,SMF,ZAP,SLICE,SNACK,TOAST,STRIPE,SQUARE,PADDLE.NET}') loop
    name := ltrim(substr(name, strpos(name, '*') + 1), ' -');
  end loop;
  return case when upper(left(name, 3)) = any('{WWW,ORI,PAY,"SP ","SQ ",TST}') then regexp_replace(name,
    '(?i)^(?:www\.|orig co name: *|paypal +(?:des:)?inst xfer +(?:id:|\d{6} )?(?!web id|\d{6}~)|(?:sp|sq|tst) +)', '') else name end;
end $$;

-- Drops a town and its state. Codes that are also words or titles count only with another sign of a town.
create function without_town(name text, had_reference boolean) returns text language plpgsql immutable parallel safe as $$
declare town constant text collate "C" := upper(split_part(name, ' ', -2));
begin
  if not (right(name, 2) = any('{AK,AL,AR,AZ,CA,CT,DC,DE,FL,GA,IA,IL,KS,KY,LA,MA,MI,MN,MO,MS,MT,NC,ND,NE,NH,NJ,NM,NV,NY,
        OH,OK,OR,RI,SC,SD,TN,TX,UT,VA,VT,WA,WI,WV,WY}')
      or right(name, 2) = any('{CO,HI,ID,IN,MD,ME,PA,PR}') and (had_reference or name ~ '^[^a-z ]{2}.*[a-z] ..$'
        or name like '% % % PA' and length(town) > 3 or town = any(
        '{DENVER,BOULDER,HONOLULU,BOISE,INDIANAPOLIS,BALTIMORE,BETHESDA,PORTLAND,PHILADELPHIA,PITTSBURGH}'))) then
    return name;
  end if;
  name := left(name, -4 - length(town));
  if town = any('{CITY,BEACH,PARK,SPRINGS,HILL,HILLS,VALLEY,CREEK,VIEW,GROVE,FALLS,HEIGHTS,RAPIDS,ROUGE,ARBOR,ROCK,VISTA,
        BCH,BEAC,NECK,MESA,MEADOW,POINT,PINE,PINES,OAKS,MOINES,CHRISTI,ALTO,RATON}')
      or upper(split_part(name, ' ', -1)) = any('{SAN,SANTA,LOS,LAS,LA,EL,NEW,FORT,FT,SAINT,ST,NORTH,SOUTH,EAST,WEST,N}') then
    name := regexp_replace(name, '(?i)(?: salt| new| west| south)? \S+$', '');
  end if;
  return name;
end $$;

-- Ends a name where a store number, a reference, a web address, the next field or a town starts.
create function without_trailer(whole text) returns text language plpgsql immutable parallel safe as $$
declare name text collate "C" := regexp_replace(whole, '(?i)([a-wyz]{3})(\d{4})', '\1 \2');
begin
  if name like '%:%' or name like '% ID %' then
    name := regexp_replace(name, '(?i)(?:~? |/)(?:(?:des|id|indn|type|tran):|(?:ppd|ccd|web|tel|co|orig) (?:id|entry)\M|: ).*', '');
  end if;
  name := regexp_replace(name,
    '(?xi) (?: [*\#] | \s{3} | \ (?:0\d|[^\ *\#]*\d[-/.a-z]*\d[-/.a-z]*\d|[a-z]+\d+[a-z]) ).*', '');
  if name like '%.%' or name like '% HTTP%' then
    name := regexp_replace(name,
      '(?i)(?: (?:www\.|http|help\.)| \S+\.(?:com|net|org|co|io)(?:/| ?[a-z]{2}$)|\.(?:com|net|org)\M).*', '');
  end if;
  if right(name, 1) between '0' and '9' then name := regexp_replace(name, '(?i)\d{4,}$|(?<= store) \d+$', ''); end if;
  name := rtrim(replace(name, '  ', ' '), ' -,;:/(');
  if upper(split_part(name, ' ', -1)) = any('{REF,CONF,CONFIRMATION,TRANSACTION,ON,DATE,(CASH)}') or name ilike '% __ card' then
    name := regexp_replace(name, '(?i)(?: authorized)? \S+$', '');
  end if;
  if name like '%, __%' then name := regexp_replace(name, ', ([A-Z]{2}),? USA?$', ' \1'); end if;
  if name like '% % __' then
    name := without_town(name, substr(whole, length(name) + 1) ~ '^ +[SP]?\d{15}');
  -- Cards give a town 13 letters, and one that fills them runs into its state. No common word ends in these ways.
  elsif length(name) > 18 and substr(name, length(name) - 15, 1) = ' ' and right(name, 3) ~
      '[a-z][A-Z]{2}|.(?:FL|NJ|NM|NV|TX|WV)|[^AEIOU](?:CA|GA|MI|NC|TN|VA|WA|WI)|[^AEIOUN]NY|[^AEIOUSM]PA' then
    name := left(name, -16);
  end if;
  name := rtrim(name, ' -,&');
  if name like '% ___ __' then name := regexp_replace(name, '(?i)(?<=pymt|pmt|payment) [a-z]{3} \d\d$', ''); end if;
  if upper(split_part(name, ' ', -1)) = any('{INC,INC.,LLC,LTD,LTD.}') then
    name := regexp_replace(name, ',? \S+$', '');
  end if;
  return name;
end $$;

create function chain_named(name text) returns text language plpgsql immutable parallel safe as $$
declare
  -- Without the cast, every call would parse it.
  chains constant jsonb := $json$${chainBySpelling}$json$::jsonb;
  words constant text collate "C" := translate(case when name ilike 'the %' then substr(name, 5) else name end, '/-''&.', ' ');
begin
  return coalesce(chains ->> upper(split_part(words, ' ', 1) || split_part(words, ' ', 2)),
    chains ->> (split_part(words, ' ', 1) || '*'));
end $$;

-- Only a name that is all in capitals changes. A first word that reads as initials stays.
create function in_ordinary_case(name text) returns text language plpgsql immutable parallel safe as $$
declare first_word text collate "C" := split_part(split_part(name, ' ', 1), '/', 1);
begin
  if name <> upper(name) then return name; end if;
  if octet_length(name) > length(name) then
    return case when name = upper(name collate "und-x-icu") then initcap(name collate "und-x-icu") else name end;
  end if;
  name := replace(initcap(name), chr(96), '''') || ' ';
  name := replace(replace(replace(name, '''S ', '''s '), ' Of ', ' of '), ' And ', ' and ');
  name := rtrim(replace(replace(replace(name, ' Atm ', ' ATM '), ' Cu ', ' CU '), ' Fcu ', ' FCU '));
  if name like '%___ S' then name := left(name, -2) || '''s'; end if;
  if name like 'Mc___%' then return overlay(name placing upper(substr(name, 3, 1)) from 3); end if;
  if length(first_word) <= 4 and first_word <> all('{ST,DR,MR,MRS,MT}') and (first_word ~ '&|^[^AEIOUY.'']+$'
      or first_word = any('{AAA,ACH,AMC,ATM,AWS,HEB,IHOP,IKEA,IRS,MTA,NYC,REI,UPS,US,USAA,USPS,YMCA}')) then
    return overlay(name placing first_word from 1);
  end if;
  return name;
end $$;

create function merchant_of(description text) returns text language plpgsql immutable parallel safe as $$
declare
  line constant text collate "C" := btrim(replace(left(description, 140), E'\n', ' '));
  name text collate "C" := without_lead_in(line);
begin
  -- Each check or payment to a friend has a payee of its own, and Uber has two trades, which people tag apart.
  if name like 'VENMO *%' or name like 'CASH APP*%' then name := regexp_replace(name, ' ?\*', ' '); end if;
  if name ilike 'check %' and name ~* '^check [# ]*\d+$' then return in_ordinary_case(name); end if;
  name := split_part(name, ' for "', 1);
  if name like 'UBER%EATS%' then return 'Uber Eats'; end if;
  if name like 'GRUBHUB%' then return 'Grubhub'; end if;
  -- In what a person typed, such as "Rent for March 2026", only a last number that is no year is a store's.
  name := case when line <> upper(line) and name = line and line !~ '[*#]|\d{5}|\d[-/a-z]+\d|\w\.\w|[A-Z]{2}|   '
    then regexp_replace(name, '[ -]+(?!(?:19|20)\d\d$)\d{3,}$', '') else without_trailer(name) end;
  if ltrim(name, ' #0123456789') = '' then return coalesce(nullif(in_ordinary_case(line), ''), ' '); end if;
  -- Pay from a chain is no refund of what was bought there.
  if line like '%PAYROLL%' then
    return in_ordinary_case(name) || case when name ilike '%payroll%' then '' else ' Payroll' end;
  end if;
  return coalesce(chain_named(name), in_ordinary_case(name));
end $$;

-- Two merchants are the same when their keys are: Oak & Anvil and OAK-ANVIL. The twin of merchantKey in the contract.
create function merchant_key(merchant text) returns text language sql immutable parallel safe
  return coalesce(nullif(letters_of(search_fold(merchant)), ''), merchant);
`;
