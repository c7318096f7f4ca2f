from datetime import timedelta

import hypothesis
import pytest
import schemathesis
from django.utils import timezone
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from billing.services import grant_entitlement
from config.environment import BASE_DIR

config = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "generation": {"max-examples": 20, "database": "none"},
        # Enumerating every boundary of a push takes minutes.
        "phases": {"coverage": {"enabled": False}},
        # 503 is the documented response to a receipt when no verifier is configured.
        "checks": {"not_a_server_error": {"expected-statuses": ["2xx", "4xx", "503"]}},
    }
)
schema = schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml", config=config)


@pytest.fixture
def premium_token(user, access_token):
    grant_entitlement(user, "com.kotoha.app.premium.yearly", timezone.now() + timedelta(days=1))
    return access_token


@schema.parametrize()
@hypothesis.settings(deadline=None, suppress_health_check=list(hypothesis.HealthCheck))
def test_generated_request_gets_a_documented_body_and_no_500(case, server, premium_token):
    case.call_and_validate(
        base_url=server.url,
        headers={"Authorization": f"Bearer {premium_token}"},
        checks=[not_a_server_error, response_schema_conformance],
        timeout=90,
    )
