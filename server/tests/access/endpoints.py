"""Who may call each endpoint. A new endpoint needs an entry here."""

from tests.access.cases import ADMIN_ONLY, EVERY_ROLE, SUPERVISOR_AND_ADMIN, Case
from tests.support.factories import INSIDE_ZONE, PASSWORD, ZONE_POLYGON
from tests.support.records import MONDAY, build_event, encode_image, format_local_time
from tests.support.tracking import PUSH_TOKEN, build_inside_ping

PUBLIC_ENDPOINTS = {
    "GET /health",
    "GET /health/ready",
    "POST /auth/login",
    "POST /auth/password-reset",
    "POST /auth/password-reset/confirm",
}

NOW = format_local_time("12:00")
KNOWN_ADDRESS = "Durango 230"
PRODUCT_FILE = b"sku,name\n00412,Cola 600 ml\n"
DATES = f"startDate={MONDAY}&endDate={MONDAY}"
FIELDS = [
    {"key": "facings", "label": "Facings", "type": "product_list", "productIds": ["$product"]}
]
ANSWERS = {"facings": {"$product": 4}, "photos": ["/media/$media"]}
SUBMISSION = {"visitId": "$open_visit", "createdAt": NOW}
EXPORT = {"startDate": MONDAY, "endDate": MONDAY, "userId": "$user"}

PAYLOAD_BY_CATALOGUE = {
    "user": {
        "name": "Ana",
        "email": "ana@example.com",
        "zoneId": "$zone",
        "supervisorId": "$supervisor",
    },
    "zone": {"name": "Norte", "polygon": ZONE_POLYGON},
    "store": {"name": "Farmasol", "zoneId": "$zone"} | INSIDE_ZONE,
    "product": {"name": "Orange 600 ml", "sku": "00418", "imageUrl": "/media/$media"},
    "form": {"name": "Price check", "fields": FIELDS},
    "survey": {
        "title": "Coolers",
        "questions": FIELDS,
        "activeFrom": MONDAY,
        "activeTo": MONDAY,
        "storeIds": ["$store", "$second_store"],
    },
    "schedule": {
        "userId": "$user",
        "weekdays": [1],
        "storeIds": ["$store", "$second_store"],
        "validFrom": MONDAY,
    },
}


def build_catalogue_cases(name, payload):
    return [
        Case(f"GET /{name}s", EVERY_ROLE),
        Case(f"GET /{name}s/${name}", EVERY_ROLE),
        Case(f"POST /{name}s", ADMIN_ONLY, payload | {"id": f"$new_{name}"}),
        Case(f"PATCH /{name}s/${name}", ADMIN_ONLY, payload),
        Case(f"DELETE /{name}s/${name}", ADMIN_ONLY),
    ]


def build_list_cases(url, extra_filters=""):
    """Return an unfiltered case as well, since a filter would conceal a missing scope."""
    return [
        Case(f"GET {url}", EVERY_ROLE),
        Case(f"GET {url}&userId=$user{extra_filters}", EVERY_ROLE),
    ]


ACCOUNT_CASES = [
    Case("GET /auth/me", EVERY_ROLE),
    Case("POST /auth/refresh", EVERY_ROLE, token_key="refreshToken"),
    Case("POST /auth/logout", EVERY_ROLE),
    Case("POST /auth/password", EVERY_ROLE, {"currentPassword": PASSWORD, "newPassword": "x" * 12}),
    Case("POST /devices", EVERY_ROLE, {"token": PUSH_TOKEN}),
]

CATALOGUE_CASES = [
    *(case for item in PAYLOAD_BY_CATALOGUE.items() for case in build_catalogue_cases(*item)),
    Case("GET /organisation", EVERY_ROLE),
    Case("PATCH /organisation", ADMIN_ONLY, {"lateToleranceMin": 5}),
    Case("GET /organisation/summary", ADMIN_ONLY),
    Case("GET /organisation/timezones", ADMIN_ONLY),
    Case("GET /users/$user/deactivation-check", ADMIN_ONLY),
    Case("POST /users/$invited_user/invitation", ADMIN_ONLY),
    Case("GET /stores?zoneId=$zone", EVERY_ROLE),
    Case("GET /stores/chains", EVERY_ROLE),
    Case("GET /forms/$form/versions/1", EVERY_ROLE),
    Case("GET /surveys/$survey/versions/1", EVERY_ROLE),
    Case("GET /schedules?userId=$user", EVERY_ROLE),
    Case("POST /geocode", ADMIN_ONLY, {"address": KNOWN_ADDRESS}),
    Case("POST /route/optimize", ADMIN_ONLY, {"storeIds": ["$store", "$second_store"]}),
    Case("POST /imports", ADMIN_ONLY, {"resourceType": "products"}, PRODUCT_FILE),
    Case("POST /imports/preview", ADMIN_ONLY, {"resourceType": "products"}, PRODUCT_FILE),
    Case("GET /imports/$import", ADMIN_ONLY),
    Case("GET /imports/template?resourceType=schedules&format=csv", ADMIN_ONLY),
]

RECORD_CASES = [
    Case(
        "POST /attendance",
        EVERY_ROLE,
        build_event("clock_out", "12:00", id="$new_event", selfieUrl="/media/$media"),
    ),
    Case(
        "POST /attendance/corrections",
        SUPERVISOR_AND_ADMIN,
        {
            "id": "$new_correction",
            "userId": "$user",
            "date": MONDAY,
            "clockOutAt": NOW,
            "reason": "Confirmed by phone",
        },
    ),
    Case(
        "POST /route/skips",
        EVERY_ROLE,
        {"id": "$new_skip", "date": MONDAY, "storeId": "$store", "reason": "Store closed"},
    ),
    Case(
        "POST /visits",
        EVERY_ROLE,
        {
            "id": "$new_visit",
            "storeId": "$store",
            "checkInAt": NOW,
            "checkInLat": INSIDE_ZONE["lat"],
            "checkInLng": INSIDE_ZONE["lng"],
            "requiredFormIds": ["$form"],
        },
    ),
    Case("GET /visits/$visit", EVERY_ROLE),
    Case("GET /visits/previous", EVERY_ROLE),
    Case("POST /visits/$open_visit/check-out", EVERY_ROLE, {"checkOutAt": NOW}),
    Case("POST /visits/$open_visit/cancel", EVERY_ROLE, {"cancelledAt": NOW, "reason": "Closed"}),
    Case(
        "POST /captures",
        EVERY_ROLE,
        SUBMISSION | {"id": "$new_capture", "formId": "$form", "formVersion": 1, "values": ANSWERS},
        validated_placeholders=["product"],
    ),
    Case("DELETE /captures/$capture", EVERY_ROLE),
    Case(
        "POST /responses",
        EVERY_ROLE,
        SUBMISSION
        | {"id": "$new_response", "surveyId": "$survey", "surveyVersion": 1, "answers": ANSWERS},
        validated_placeholders=["product"],
    ),
    Case("POST /pings", EVERY_ROLE, {"pings": [build_inside_ping("12:00")]}),
    Case("POST /media", EVERY_ROLE, {"id": "$new_media"}, encode_image()),
    Case("GET /media/$media", EVERY_ROLE),
    Case("GET /media/$product_image", EVERY_ROLE),
]

LIST_CASES = [
    *build_list_cases(f"/route?date={MONDAY}"),
    *build_list_cases(f"/route/eta?date={MONDAY}"),
    *build_list_cases(f"/route/skips?{DATES}"),
    *build_list_cases(f"/attendance?{DATES}"),
    *build_list_cases(f"/attendance/corrections?{DATES}"),
    *build_list_cases(f"/visits?{DATES}", "&storeId=$store"),
    *build_list_cases(f"/captures?{DATES}", "&visitId=$visit"),
    *build_list_cases(f"/responses?{DATES}", "&visitId=$visit"),
    *build_list_cases(f"/pings?{DATES}"),
    *build_list_cases(f"/breaches?{DATES}"),
    Case("GET /breaches/count", EVERY_ROLE),
    Case("GET /pings/latest", EVERY_ROLE),
    Case("GET /live/stream", SUPERVISOR_AND_ADMIN),
]

REPORT_CASES = [
    *build_list_cases(f"/reports/attendance?{DATES}&period=daily"),
    *build_list_cases(f"/reports/attendance?{DATES}&period=weekly"),
    *build_list_cases(f"/reports/visits?{DATES}"),
    *build_list_cases(f"/reports/visits?{DATES}&outcome=unplanned"),
    *build_list_cases(f"/reports/visits/by-chain?{DATES}"),
    *build_list_cases(f"/reports/visits/by-person?{DATES}"),
    *build_list_cases(f"/reports/answers?{DATES}&formId=$form", "&storeId=$store"),
    *build_list_cases(f"/reports/answers?{DATES}&surveyId=$survey"),
    *build_list_cases(
        f"/reports/answers/responses?{DATES}&formId=$form&fieldKey=facings",
        "&storeId=$store&productId=$product",
    ),
    *build_list_cases(f"/reports/answers/responses?{DATES}&surveyId=$survey&fieldKey=photos"),
    Case("POST /exports", EVERY_ROLE, EXPORT | {"report": "attendance"}),
    Case("POST /exports", EVERY_ROLE, EXPORT | {"report": "visits"}),
    Case("POST /exports", EVERY_ROLE, EXPORT | {"report": "answers", "surveyId": "$survey"}),
    Case(
        "POST /exports",
        EVERY_ROLE,
        EXPORT | {"report": "answers", "formId": "$form", "storeId": "$store"},
    ),
    Case("GET /exports/$export", EVERY_ROLE),
    Case("GET /exports/$export/file", EVERY_ROLE),
]

CASES = [*ACCOUNT_CASES, *CATALOGUE_CASES, *RECORD_CASES, *LIST_CASES, *REPORT_CASES]
