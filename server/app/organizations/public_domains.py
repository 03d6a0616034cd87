"""Domains on which anyone can get an address, and which therefore prove no employment."""

import re

# Providers with a domain in many countries, such as hotmail.no and yahoo.co.uk.
_MULTINATIONAL_PROVIDER_PATTERN = re.compile(
    r"(aol|gmx|hotmail|live|outlook|yahoo|yandex)\.(com|net|(com?\.)?[a-z]{2})"
)

_INTERNATIONAL_DOMAINS = """
    duck.com email.com fastmail.com fastmail.fm gmail.com googlemail.com hey.com hushmail.com
    icloud.com mac.com mail.com mailbox.org mailfence.com me.com mozmail.com msn.com pm.me
    posteo.de posteo.net posteo.no privaterelay.appleid.com proton.me protonmail.ch protonmail.com
    qq.com rocketmail.com tuta.com tuta.io tutamail.com tutanota.com ymail.com zoho.com
    zohomail.com zohomail.eu
"""
_NORWEGIAN_DOMAINS = """
    altiboxmail.no bbnett.no bluezone.no broadpark.no c2i.net chello.no ebnett.no
    enivest.net epost.no frisurf.no getmail.no haugnett.no hesbynett.no kvinnherad.net lyse.net
    mimer.no netcom.no ntebb.no online.no runbox.com runbox.no sensewave.com sf-nett.no start.no
    tele2.no tussa.com vikenfiber.no
"""
_OTHER_EUROPEAN_DOMAINS = """
    bredband.net comhem.se freenet.de gazeta.pl hot.ee inbox.lt inbox.lv interia.eu interia.pl
    jubii.dk luukku.com mail.dk mail.ee mail.ru o2.pl onet.eu onet.pl op.pl poczta.fm
    poczta.onet.pl seznam.cz spray.se suomi24.fi t-online.de telia.com tlen.pl ukr.net vp.pl web.de
    wp.pl
"""
_DISPOSABLE_DOMAINS = """
    10minutemail.com guerrillamail.com maildrop.cc mailinator.com sharklasers.com trashmail.com
    yopmail.com
"""
_PUBLIC_DOMAINS = frozenset(
    (
        _INTERNATIONAL_DOMAINS + _NORWEGIAN_DOMAINS + _OTHER_EUROPEAN_DOMAINS + _DISPOSABLE_DOMAINS
    ).split()
)


def is_public_domain(domain: str) -> bool:
    return domain in _PUBLIC_DOMAINS or bool(_MULTINATIONAL_PROVIDER_PATTERN.fullmatch(domain))
