/** The world, one cell per country. Two dots are sea. */
export const TILE_MAP = `
.. .. .. .. .. .. .. .. .. IS .. .. .. NO SE FI .. .. .. .. .. .. .. .. .. .. .. ..
.. .. .. .. .. .. .. .. .. .. .. .. .. .. .. EE .. .. .. .. .. .. .. .. .. .. .. ..
.. CA .. .. .. .. .. .. .. IE GB .. .. DK .. LV RU .. .. .. .. .. .. .. .. .. .. ..
.. US .. BS .. .. .. .. .. .. .. BE NL DE PL LT BY .. .. .. .. .. .. .. .. .. .. ..
.. MX .. CU HT DO KN .. .. .. .. FR LU CZ SK UA MD .. .. .. .. .. .. KZ KG MN KP ..
GT BZ .. JM .. .. AG .. .. .. AD CH LI AT HU RO .. .. .. .. GE AZ TM UZ TJ CN KR JP
SV HN .. .. .. LC DM .. .. PT ES MC IT SI HR RS BG .. .. TR AM IR AF PK NP BT .. ..
.. NI .. .. .. VC BB .. .. .. .. VA SM .. BA ME MK .. CY SY IQ KW .. IN BD MM LA VN
.. CR .. .. .. GD TT .. .. .. .. .. MT .. .. AL GR .. .. LB JO BH .. LK .. TH KH ..
.. .. PA .. .. .. .. .. .. .. .. .. .. .. .. .. .. .. IL PS SA QA .. MV .. MY .. PH
.. .. .. CO VE GY SR .. .. CV .. .. MA DZ TN LY EG .. .. YE OM AE .. .. .. SG BN ..
.. .. EC PE BO BR .. .. .. .. GM SN MR ML NE TD SD ER .. .. .. .. .. .. .. ID TL ..
.. .. .. CL PY UY .. .. .. .. GW GN BF BJ NG CF SS ET DJ .. .. .. .. .. .. .. .. ..
.. .. .. .. AR .. .. .. .. .. SL CI GH TG CM CG UG KE SO .. .. .. .. .. PW FM MH ..
.. .. .. .. .. .. .. .. .. .. LR .. .. GQ GA CD RW TZ .. SC .. .. .. .. PG SB NR KI
.. .. .. .. .. .. .. .. .. .. .. .. ST .. AO ZM BI MW .. KM .. .. .. AU .. VU TV WS
.. .. .. .. .. .. .. .. .. .. .. .. .. .. NA BW ZW MZ .. MG .. .. .. .. .. .. FJ TO
.. .. .. .. .. .. .. .. .. .. .. .. .. .. .. LS SZ .. .. MU .. .. .. .. .. NZ .. ..
.. .. .. .. .. .. .. .. .. .. .. .. .. .. .. ZA .. .. .. .. .. .. .. .. .. .. .. ..
`;
