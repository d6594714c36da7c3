from hypothesis import HealthCheck, Phase, settings

SEED = 20270301


def create_settings(*, example_count):
    """Return Hypothesis settings that depend on neither timing nor earlier runs."""
    return settings(
        max_examples=example_count,
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
        # Shrinking a failure would take minutes of requests.
        phases=[Phase.generate],
    )
